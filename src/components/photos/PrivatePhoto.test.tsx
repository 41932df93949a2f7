import { useQueryClient } from '@tanstack/react-query';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderWithProviders } from '../../../dev/testing/render';
import { ApiClient } from '../../api/ApiClient';
import { PHOTO_IMAGES_KEY } from '../../api/photos';
import Button from '../Button';
import PrivatePhoto from './PrivatePhoto';

const DATA_URI = 'data:image/jpeg;base64,AAAA';

function PhotoWithRefetch() {
  const queryClient = useQueryClient();
  return (
    <>
      <PrivatePhoto photoId="photo-1" />
      <Button
        label="Refetch"
        onPress={() =>
          queryClient.invalidateQueries({ queryKey: PHOTO_IMAGES_KEY })
        }
      />
    </>
  );
}

/** The first request succeeds; later ones reach a server without the photo. */
async function renderLoadedPhoto() {
  // Jest has no FileReader, with which the client converts a response.
  jest.spyOn(ApiClient.prototype, 'getDataUri').mockResolvedValueOnce(DATA_URI);
  const environment = await renderWithProviders(<PhotoWithRefetch />, {
    server: new FakeServer(),
  });
  await screen.findByLabelText('Face photo');
  return environment;
}

describe('PrivatePhoto', () => {
  it('drops a loaded photo once the server refuses it', async () => {
    await renderLoadedPhoto();
    await fireEventAsync.press(screen.getByRole('button', { name: 'Refetch' }));
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Face photo')).toBeNull();
  });

  it('writes nothing about the photo to storage', async () => {
    const { adapters } = await renderLoadedPhoto();
    const keys = await adapters.keyValueStorage.listKeys();
    expect(keys.filter(key => key.includes('photo-1'))).toEqual([]);
  });
});
