import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import Button from './Button';

test.each(['isPending', 'isDisabled'])('%s ignores presses', async prop => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [prop]: true }} />);

  const button = screen.getByRole('button', { name: 'Save' });
  await userEvent.press(button);

  expect(onPress).not.toHaveBeenCalled();
});

function pressAtTimes(timestamps: (number | undefined)[]) {
  const onPress = jest.fn();
  render(<Button label="Continue" onPress={onPress} />);
  timestamps.forEach(timestamp =>
    fireEvent.press(screen.getByText('Continue'), {
      nativeEvent: { timestamp },
    }),
  );
  return onPress;
}

test('a double tap acts once', () => {
  expect(pressAtTimes([5000, 5150])).toHaveBeenCalledTimes(1);
});

test('two separate taps act twice', () => {
  expect(pressAtTimes([5000, 5600])).toHaveBeenCalledTimes(2);
});

test('every screen reader activation acts', () => {
  expect(pressAtTimes([5000, undefined, undefined])).toHaveBeenCalledTimes(3);
});
