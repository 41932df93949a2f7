import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import NativeDatePicker from './NativeDatePicker';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

function renderPicker(onConfirm = jest.fn()) {
  render(
    <NativeDatePicker
      isVisible
      initialDate="1996-02-29"
      minimumDate="1927-01-01"
      maximumDate="2027-01-01"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
}

test('the picker opens on the initial date in the local time zone', () => {
  renderPicker();

  expect(screen.root.props.date).toEqual(new Date(1996, 1, 29));
});

test.each([0, 23])('a selection at %i:30 confirms that calendar date', hour => {
  const onConfirm = jest.fn();
  renderPicker(onConfirm);

  fireEvent(screen.root, 'confirm', new Date(1965, 11, 31, hour, 30));

  expect(onConfirm).toHaveBeenCalledWith('1965-12-31');
});
