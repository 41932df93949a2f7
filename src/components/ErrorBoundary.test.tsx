import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../dev/testing/render';

test('Retry mounts a crashed screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(<UnstableScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  isBroken = false;
  fireEvent.press(retryButton);

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
