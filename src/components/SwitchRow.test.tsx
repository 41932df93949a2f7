import { fireEvent, render, screen } from '@testing-library/react-native';
import SwitchRow from './SwitchRow';

test('a press on the label toggles the value', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Messages" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Messages'));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a screen reader finds one switch with the label and value', () => {
  render(<SwitchRow label="Messages" value onChange={jest.fn()} />);

  expect(screen.getAllByRole('switch')).toEqual([
    screen.getByRole('switch', { name: 'Messages', checked: true }),
  ]);
});

test('a disabled row ignores presses', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Messages" value isDisabled onChange={onChange} />);

  fireEvent.press(screen.getByText('Messages'));

  expect(onChange).not.toHaveBeenCalled();
});
