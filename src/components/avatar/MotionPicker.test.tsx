import { fireEvent, screen } from '@testing-library/react-native';
import { MOTION_CODES } from '../../../avatar/motion-codes';
import { serveAvatarArt } from '../../../dev/testing/avatarArt';
import { renderWithProviders } from '../../../dev/testing/render';
import MotionPicker from './MotionPicker';

async function renderPicker() {
  const onSelect = jest.fn();
  await renderWithProviders(
    <MotionPicker avatarHash="abc" selectedCode="wave" onSelect={onSelect} />,
    { server: serveAvatarArt() },
  );
  await screen.findByRole('radio', { name: 'Wave', checked: true });
  return onSelect;
}

test('pressing a thumbnail selects its motion', async () => {
  const onSelect = await renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: 'Love' }));

  expect(onSelect).toHaveBeenCalledWith('love');
});

test('the grid offers every motion without a live avatar', async () => {
  await renderPicker();

  expect(screen.getAllByRole('radio')).toHaveLength(MOTION_CODES.length);
  expect(screen.queryByTestId('live-avatar')).toBeNull();
});
