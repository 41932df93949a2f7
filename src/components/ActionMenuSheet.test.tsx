import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { renderWithProviders } from '../../dev/testing/render';
import ActionMenuSheet from './ActionMenuSheet';

function OpenMenu({ onReport }: { onReport: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionMenuSheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      title="Ren"
      actions={[{ label: 'Report', icon: Flag, onPress: onReport }]}
    />
  );
}

test('a double tap runs the action once, after the sheet has closed', async () => {
  const onReport = jest.fn();
  await renderWithProviders(<OpenMenu onReport={onReport} />);

  fireEvent.press(screen.getByText('Report'));
  fireEvent.press(screen.getByText('Report'));

  expect(onReport).not.toHaveBeenCalled();
  await waitFor(() => expect(onReport).toHaveBeenCalledTimes(1), {
    timeout: 5000,
  });
});
