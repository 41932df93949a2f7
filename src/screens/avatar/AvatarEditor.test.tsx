import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, StyleSheet } from 'react-native';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit';
import {
  avatarCatalog,
  getItemBySlug,
  serveAvatarArt,
} from '../../../dev/testing/avatarArt';
import { renderWithProviders } from '../../../dev/testing/render';
import ItemThumbnail from '../../components/avatar/ItemThumbnail';
import AvatarEditor from './AvatarEditor';

const savedAppearance = equipItem(
  avatarCatalog,
  createDefaultAppearance(avatarCatalog, 'feminine'),
  getItemBySlug('knit_ivory'),
);
const hoodie = getItemBySlug('hoodie_sage');
const [ownedKnit, unownedKnit] = avatarCatalog.items.filter(
  item => item.design === 'knit' && !item.is_starter,
);

async function renderEditor(tryOnItemId?: string) {
  const server = serveAvatarArt();
  server.setResponse('PUT /me/avatar', ({ body }) => ({
    ...(body as object),
    avatar_hash: 'abc',
  }));
  const inventory = [
    {
      item_id: ownedKnit!.id,
      count: 2,
      is_equipped: false,
      is_in_saved_outfit: false,
      is_new: false,
    },
  ];
  await renderWithProviders(
    <AvatarEditor
      catalog={avatarCatalog}
      inventory={inventory}
      savedAppearance={savedAppearance}
      isFirstAvatar
      tryOnItemId={tryOnItemId}
    />,
    { server },
  );
  pressByRole('tab', 'Top');
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Image).length).toBeGreaterThan(0),
  );
  return server;
}

function pressByRole(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
}

test('saving sends the item that was tried on', async () => {
  const server = await renderEditor();

  pressByRole('radio', hoodie.name.en);
  pressByRole('button', 'Save');

  await waitFor(() =>
    expect(server.getRequests('PUT /me/avatar')).toMatchObject([
      { body: { equipped: { top: hoodie.id } } },
    ]),
  );
});

test('a failed save shows the cause and keeps the changes', async () => {
  const server = await renderEditor();
  server.setError('PUT /me/avatar', 409, 'item_not_owned');

  pressByRole('radio', hoodie.name.en);
  pressByRole('button', 'Save');

  expect(
    await screen.findByText('You don’t own one of these items.'),
  ).toBeTruthy();
  expect(screen.getByLabelText(`Wearing ${hoodie.name.en}`)).toBeTruthy();
});

test('undo takes off the last item', async () => {
  await renderEditor();
  pressByRole('radio', hoodie.name.en);

  pressByRole('button', 'Undo');

  expect(screen.queryByLabelText(`Wearing ${hoodie.name.en}`)).toBeNull();
});

test('the swatches are the owned colors of the worn design', async () => {
  await renderEditor();

  expect(screen.getByRole('radio', { name: ownedKnit!.name.en })).toBeTruthy();
  expect(
    screen.queryByRole('radio', { name: unownedKnit!.name.en }),
  ).toBeNull();
});

test('a tile shows how many copies the member owns', async () => {
  await renderEditor(ownedKnit!.id);

  expect(screen.getByText('×2')).toBeTruthy();
});

test('an unowned item can be tried on but not saved', async () => {
  await renderEditor(unownedKnit!.id);

  expect(screen.getByLabelText(`Wearing ${unownedKnit!.name.en}`)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('only the preview mounts a live avatar', async () => {
  await renderEditor();

  fireEvent(screen.getByTestId('editor-preview'), 'layout', {
    nativeEvent: { layout: { height: 380 } },
  });

  expect(await screen.findAllByTestId('live-avatar')).toHaveLength(1);
});

test('wearing a saved outfit equips its items', async () => {
  const server = await renderEditor();
  server.setResponse('GET /me/outfits', {
    items: [
      { index: 2, equipped: { ...savedAppearance.equipped, top: hoodie.id } },
    ],
  });
  pressByRole('tab', 'Outfits');

  fireEvent.press(await screen.findByRole('radio', { name: 'Wear outfit 3' }));

  expect(screen.getByLabelText(`Wearing ${hoodie.name.en}`)).toBeTruthy();
});

test('a saved outfit dims only the item that is no longer owned', async () => {
  const server = await renderEditor();
  server.setResponse('GET /me/outfits', {
    items: [ownedKnit, unownedKnit].map((knit, index) => ({
      index,
      equipped: { ...savedAppearance.equipped, top: knit!.id },
    })),
  });

  pressByRole('tab', 'Outfits');
  await screen.findByRole('radio', { name: 'Wear outfit 2' });

  const dimmedIds = screen
    .UNSAFE_getAllByType(ItemThumbnail)
    .filter(({ props }) => StyleSheet.flatten(props.style)?.opacity < 1)
    .map(({ props }) => props.itemId);
  expect(dimmedIds).toEqual([unownedKnit!.id]);
});

test('a new outfit takes the first free index', async () => {
  const server = await renderEditor();
  server.setResponse('GET /me/outfits', {
    items: [
      { index: 0, equipped: { ...savedAppearance.equipped, top: hoodie.id } },
    ],
  });
  server.setResponse('PUT /me/outfits/1', { items: [] });
  pressByRole('tab', 'Outfits');

  fireEvent.press(
    await screen.findByRole('button', { name: 'Keep what I’m wearing' }),
  );

  await waitFor(() =>
    expect(server.getRequests('PUT /me/outfits/1')).toMatchObject([
      { body: { equipped: savedAppearance.equipped } },
    ]),
  );
});
