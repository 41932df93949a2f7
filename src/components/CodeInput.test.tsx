import { fireEvent, render, screen } from '@testing-library/react-native';
import CodeInput from './CodeInput';

test.each([
  ['full-width digits are converted', '', '１２３', '123'],
  [
    'a pasted message yields its code',
    '',
    'Code: 482 713 (10 minutes)',
    '482713',
  ],
  ['a digit after a complete code starts a new one', '111111', '1111114', '4'],
  [
    'autofill after a complete code replaces it',
    '111111',
    '111111482713',
    '482713',
  ],
])('%s', (_title, previousCode, text, expectedCode) => {
  const onChange = jest.fn();
  render(<CodeInput label="Code" value={previousCode} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});
