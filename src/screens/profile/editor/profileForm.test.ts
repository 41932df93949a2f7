import { parseHeight } from './profileForm';

describe('parseHeight', () => {
  it.each(['165', ' 165 ', '１６５', '165cm', '１６５ＣＭ', '165㎝'])(
    'reads %j as 165',
    text => {
      expect(parseHeight(text)).toBe(165);
    },
  );

  it('reads blank text as no height', () => {
    expect(parseHeight('　')).toBeNull();
  });

  it.each(['tall', '1e2', '165.5', '-165'])('reads %j as NaN', text => {
    expect(parseHeight(text)).toBeNaN();
  });
});
