import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';
import type { Appearance } from '../../../avatar/appearance';
import * as drawing from '../../../avatar/drawing';
import { createDefaultAppearance, equipItem } from '../../../avatar/outfit';
import {
  avatarCatalog,
  getItemBySlug,
  getPartRoute,
  serveAvatarArt,
} from '../../../dev/testing/avatarArt';
import {
  type RenderOptions,
  renderWithProviders,
} from '../../../dev/testing/render';
import LiveAvatar from './LiveAvatar';

const RETRY_LABEL = 'The avatar didn’t load. Retry';
const defaultAppearance = createDefaultAppearance(avatarCatalog, 'feminine');

async function renderAvatar(
  server = serveAvatarArt(),
  options: RenderOptions = {},
) {
  let setState: (appearance: Appearance) => void;
  function Host(): ReactElement {
    const [appearance, setAppearance] = useState(defaultAppearance);
    setState = setAppearance;
    return <LiveAvatar appearance={appearance} crop="full" height={333} />;
  }
  const environment = await renderWithProviders(<Host />, {
    server,
    ...options,
  });
  return {
    ...environment,
    setAppearance: (appearance: Appearance) =>
      act(async () => setState(appearance)),
  };
}

function spyOnDrawnParts() {
  const drawLayer = jest.spyOn(drawing, 'drawLayer').mockClear();
  return () =>
    [...new Set(drawLayer.mock.calls.map(([layer]) => layer.partKey))].sort();
}

test('every layer has a size and position in whole points', async () => {
  await renderAvatar();

  for (const layer of await screen.findAllByTestId(/^layer-/)) {
    const { left, top, width, height } = Object.assign(
      {},
      ...layer.props.style.flat(),
    );
    expect([left, top, width, height].every(Number.isInteger)).toBe(true);
  }
});

test('trying on shoes draws only the shoes', async () => {
  const { setAppearance } = await renderAvatar();
  await screen.findByTestId('live-avatar');
  const listDrawnParts = spyOnDrawnParts();

  await setAppearance(
    equipItem(
      avatarCatalog,
      defaultAppearance,
      getItemBySlug('sneakers_white'),
    ),
  );
  await screen.findByTestId('layer-shoes-sneakers-shoes');

  expect(listDrawnParts()).toEqual(['shoes/sneakers']);
});

test('trying on a top draws only the top', async () => {
  const { setAppearance } = await renderAvatar();
  await screen.findByTestId('live-avatar');
  const listDrawnParts = spyOnDrawnParts();

  await setAppearance(
    equipItem(avatarCatalog, defaultAppearance, getItemBySlug('blazer_navy')),
  );
  await waitFor(() =>
    expect(screen.queryAllByTestId(/^layer-top-cardigan/).length).toBe(0),
  );

  expect(listDrawnParts()).toEqual(['top/blazer']);
});

test('changing the eye color works offline and draws only the eyes', async () => {
  const { setAppearance, setOnline } = await renderAvatar();
  await screen.findByTestId('live-avatar');
  await setOnline(false);
  const listDrawnParts = spyOnDrawnParts();

  await setAppearance({
    ...defaultAppearance,
    body: { ...defaultAppearance.body, eye_color: 'green' },
  });

  expect(listDrawnParts()).toEqual([`eyes/${defaultAppearance.body.eyes}`]);
});

test('the previous figure stays while a new part loads', async () => {
  const server = serveAvatarArt();
  server.setResponse(
    getPartRoute('feminine', 'hair/bob'),
    () => new Promise(() => {}),
  );
  const { setAppearance } = await renderAvatar(server);
  await screen.findByTestId('live-avatar');

  await setAppearance(
    equipItem(avatarCatalog, defaultAppearance, getItemBySlug('bob')),
  );

  expect(screen.getByTestId('layer-hair-long_wave-front-crown')).toBeTruthy();
});

test('a figure that was shown once is drawn after an offline restart', async () => {
  const { keyValueStorage } = (await renderAvatar()).adapters;
  await screen.findByTestId('live-avatar');
  screen.unmount();

  await renderAvatar(serveAvatarArt(), {
    adapters: { keyValueStorage },
    isOnline: false,
  });

  expect(await screen.findByTestId('live-avatar')).toBeTruthy();
});

test('a part that fails to load shows a retry instead of any layer', async () => {
  const server = serveAvatarArt();
  server.setError(getPartRoute('feminine', 'hair/long_wave'), 404, 'not_found');
  await renderAvatar(server);
  const retryButton = await screen.findByLabelText(RETRY_LABEL);
  expect(screen.queryAllByTestId(/^layer-/)).toEqual([]);

  serveAvatarArt(server);
  fireEvent.press(retryButton);

  expect(await screen.findByTestId('live-avatar')).toBeTruthy();
});

test('an item that is newer than the catalog loads after a retry', async () => {
  const server = serveAvatarArt();
  const items = avatarCatalog.items.filter(
    ({ id }) => id !== defaultAppearance.equipped.top,
  );
  server.setResponse('GET /avatar-catalog', { ...avatarCatalog, items });
  await renderAvatar(server);
  const retryButton = await screen.findByLabelText(RETRY_LABEL);

  serveAvatarArt(server);
  fireEvent.press(retryButton);

  expect(await screen.findByTestId('live-avatar')).toBeTruthy();
});
