import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import Button from './Button';

// The last touch time outlives a test, so each starts a minute after the previous one.
let startTime = Date.now();

beforeEach(() => {
  startTime += 60_000;
});

test.each(['isPending', 'isDisabled'])('%s ignores presses', async prop => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [prop]: true }} />);

  const button = screen.getByRole('button', { name: 'Save' });
  await userEvent.press(button);

  expect(onPress).not.toHaveBeenCalled();
});

function pressAtTimes(offsets: (number | undefined)[]) {
  const onPress = jest.fn();
  render(<Button label="Continue" onPress={onPress} />);
  offsets.forEach(offset =>
    fireEvent.press(screen.getByText('Continue'), {
      nativeEvent: { timestamp: offset && startTime + offset },
    }),
  );
  return onPress;
}

test('a double tap acts once', () => {
  expect(pressAtTimes([5000, 5150])).toHaveBeenCalledTimes(1);
});

test('the second tap of a double tap does not act on another button', () => {
  pressAtTimes([5000]);

  expect(pressAtTimes([5150])).not.toHaveBeenCalled();
});

test('two separate taps act twice', () => {
  expect(pressAtTimes([5000, 5600])).toHaveBeenCalledTimes(2);
});

test('every screen reader activation acts', () => {
  expect(pressAtTimes([5000, undefined, undefined])).toHaveBeenCalledTimes(3);
});
