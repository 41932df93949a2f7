import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { createDefaultAppearance } from '../../../../avatar/outfit';
import {
  avatarCatalog,
  getItemBySlug,
  serveAvatarArt,
} from '../../../../dev/testing/avatarArt';
import { renderWithProviders } from '../../../../dev/testing/render';
import { createWallet, SHOP } from '../../../../dev/testing/shop';
import LiveAvatar from '../../../components/avatar/LiveAvatar';
import type { ShopData } from '../useShopData';
import DrawBanner from './DrawBanner';

jest.useFakeTimers();

const data: ShopData = {
  shop: {
    ...SHOP,
    featured_items: [
      { frame: 'feminine', item_id: getItemBySlug('yukata_ecru').id },
    ],
  },
  wallet: createWallet(100),
  catalog: avatarCatalog,
  ownedItems: [],
  avatar: {
    ...createDefaultAppearance(avatarCatalog, 'feminine'),
    avatar_hash: 'test',
  },
};

test('the figure pauses once the banner has scrolled out of view', async () => {
  const scrollOffset = makeMutable(0);
  const getIsPaused = () => screen.UNSAFE_getByType(LiveAvatar).props.isPaused;
  await renderWithProviders(
    <DrawBanner data={data} scrollOffset={scrollOffset} />,
    { server: serveAvatarArt() },
  );
  await screen.findByTestId('live-avatar', { includeHiddenElements: true });
  fireEvent(screen.getByTestId('draw-banner'), 'layout', {
    nativeEvent: { layout: { height: 320 } },
  });
  expect(getIsPaused()).toBe(false);

  act(() => scrollOffset.set(321));

  await waitFor(() => expect(getIsPaused()).toBe(true));
});
