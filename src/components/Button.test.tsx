import { render, screen, userEvent } from '@testing-library/react-native';
import Button from './Button';

test.each(['isPending', 'isDisabled'])('%s ignores presses', async prop => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [prop]: true }} />);

  const button = screen.getByRole('button', { name: 'Save' });
  await userEvent.press(button);

  expect(onPress).not.toHaveBeenCalled();
});
