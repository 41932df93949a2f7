import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/adapters/memoryStorage';
import {
  FakePointsStore,
  type PaymentChoice,
} from '../../../dev/store/FakePointsStore';
import { avatarCatalog, getItemBySlug } from '../../../dev/testing/avatarArt';
import { createCurrentUser } from '../../../dev/testing/createCurrentUser';
import type { FakeServer } from '../../../dev/testing/FakeServer';
import { renderApp } from '../../../dev/testing/render';
import {
  createOwnedItem,
  createWallet,
  serveShop,
  SHOP,
} from '../../../dev/testing/shop';
import type { PointsStore } from '../../device/adapters';
import { pointsStore as releasePointsStore } from '../../device/native/pointsStore';
import { navigationRef } from '../../navigation/navigationRef';

const yukata = getItemBySlug('yukata_ecru');
const GRANTED_RESULT = {
  status: 'granted',
  points: 300,
  wallet: createWallet(400),
};

// Animation and navigation timers then fire only while a test waits, inside `act`.
jest.useFakeTimers();

let server: FakeServer;
let store: FakePointsStore;

beforeEach(() => {
  server = serveShop();
  store = new FakePointsStore(createMemoryStorage());
});

async function openShop(
  tab: 'draw' | 'recycle' = 'draw',
  pointsStore: PointsStore = store,
) {
  await renderApp({ server, adapters: { pointsStore } });
  await screen.findByLabelText('100 points, Shop');
  await act(async () => navigationRef.navigate('Shop', { tab }));
}

async function pressByLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function buyPack(choice: PaymentChoice) {
  await openShop();
  await pressByLabel('Buy 300 points for ¥320');
  await waitFor(() => expect(store.prompt.getValue()).not.toBeNull());
  await act(async () => store.prompt.getValue()?.choose(choice));
}

function listUnfinishedPurchases() {
  return store.listUnfinishedPurchases(createCurrentUser().id);
}

describe('purchases', () => {
  test.each([
    ['cancel', /Purchase canceled/],
    ['fail', /couldn’t complete the purchase/],
    ['pay_later', /Waiting for your payment/],
  ] as const)(
    'the store outcome %s is explained and sends no receipt',
    async (choice, expectedText) => {
      await buyPack(choice);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(server.getRequests('POST /shop/purchases')).toEqual([]);
    },
  );

  test('a granted purchase is finished in the store', async () => {
    server.setResponse('POST /shop/purchases', GRANTED_RESULT);

    await buyPack('pay');

    expect(await screen.findByText('300 points added')).toBeOnTheScreen();
    expect(await listUnfinishedPurchases()).toEqual([]);
  });

  test('a purchase stays unfinished until a retry is granted', async () => {
    server.setError('POST /shop/purchases', 500, 'internal_error');
    await buyPack('pay');
    await screen.findByText('Your points haven’t arrived yet');
    expect(await listUnfinishedPurchases()).toHaveLength(1);

    server.setResponse('POST /shop/purchases', GRANTED_RESULT);
    await pressByLabel('Retry');

    expect(await screen.findByText('300 points added')).toBeOnTheScreen();
  });

  test('granted points are reported even if the store fails to finish the purchase', async () => {
    server.setResponse('POST /shop/purchases', GRANTED_RESULT);
    jest
      .spyOn(store, 'finishPurchase')
      .mockRejectedValue(new Error('The store is disconnected.'));

    await buyPack('pay');

    expect(await screen.findByText('300 points added')).toBeOnTheScreen();
  });

  test.each([
    ['spending_limit_reached', /^This pack would take you over/],
    ['earlier_purchase_unfinished', /a purchase that hasn’t finished/],
  ])(
    'a reservation refused with %s keeps the store closed',
    async (code, expectedText) => {
      server.setError('POST /shop/reservations', 409, code);
      await openShop();

      await pressByLabel('Buy 300 points for ¥320');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(store.prompt.getValue()).toBeNull();
    },
  );

  test('the reservation is released before an attempt and after its cancellation', async () => {
    await buyPack('cancel');

    await screen.findByText(/Purchase canceled/);
    expect(server.getRequests('DELETE /shop/reservations')).toHaveLength(2);
  });

  test('the reservation stays while an earlier purchase is pending', async () => {
    jest
      .spyOn(store, 'listUnfinishedPurchases')
      .mockResolvedValue([{ id: 'earlier', status: 'pending' }]);

    await buyPack('cancel');

    await screen.findByText(/Purchase canceled/);
    expect(server.getRequests('DELETE /shop/reservations')).toEqual([]);
  });

  test('a double tap on a pack opens the store once', async () => {
    const buy = jest
      .spyOn(store, 'buy')
      .mockResolvedValue({ status: 'canceled' });
    await openShop();
    const button = await screen.findByLabelText('Buy 300 points for ¥320');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText(/Purchase canceled/);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('the release build says that points cannot be bought yet', async () => {
    await openShop('draw', releasePointsStore);

    expect(
      await screen.findByText(/Points can’t be bought yet/),
    ).toBeOnTheScreen();
  });
});

describe('draws', () => {
  test('a double tap on the confirmation draws once', async () => {
    server.setResponse('POST /shop/draws', {
      kind: 'draw',
      items: [{ item_id: yukata.id, is_new: true }],
      wallet: createWallet(0),
    });
    await openShop();
    await pressByLabel('1 draw, 100 points');
    const button = await screen.findByLabelText('Draw');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByLabelText('0 points, Points and history');
    expect(server.getRequests('POST /shop/draws')).toHaveLength(1);
  });

  test('a changed pool offers the odds instead of another draw', async () => {
    server.setError('POST /shop/draws', 409, 'pool_changed');
    await openShop();
    await pressByLabel('1 draw, 100 points');

    await pressByLabel('Draw');

    expect(
      await screen.findByText(/items in the machine have changed/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Draw')).toBeNull();
  });

  test('the odds screen shows the probabilities of each item', async () => {
    const probabilities = { probability: 0.03, guaranteed_probability: 0.15 };
    const item = {
      item_id: yukata.id,
      probability: 0.03 / 7,
      guaranteed_probability: 0.15 / 7,
    };
    server.setResponse('GET /shop', {
      ...SHOP,
      odds: [{ rarity: 'super_rare', ...probabilities, items: [item] }],
    });
    await openShop();

    await pressByLabel('See odds');

    expect(
      await screen.findByLabelText(
        `${yukata.name.en}: 0.429% each draw, 2.143% in the guaranteed draw`,
      ),
    ).toBeOnTheScreen();
  });

  test('skipping the animation shows the result, marked as new', async () => {
    await openShop();
    await act(async () =>
      navigationRef.navigate('DrawReveal', {
        items: [{ item_id: yukata.id, is_new: true }],
      }),
    );

    await pressByLabel('Skip');

    expect(screen.getByText(yukata.name.en)).toBeOnTheScreen();
    expect(screen.getByText('New')).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(`You, wearing ${yukata.name.en}`),
    ).toBeOnTheScreen();
  });
});

test('the daily bonus is collected with one tap', async () => {
  server.setResponse('POST /me/wallet/daily-bonus', {
    ...createWallet(125),
    daily_bonus: { points: 25, is_available: false },
  });
  await openShop();

  await pressByLabel('Collect');

  expect(
    await screen.findByLabelText('125 points, Points and history'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Collect')).toBeNull();
});

test('recycling the last copy of an item in a saved outfit warns first', async () => {
  server.setResponse('GET /me/inventory', {
    items: [createOwnedItem(yukata, { is_in_saved_outfit: true })],
  });
  await openShop('recycle');

  await pressByLabel(/0 of 1 selected/);
  await pressByLabel('Recycle 1 item for 100 tokens');

  expect(
    await screen.findByText(
      `A saved outfit uses your last copy of: ${yukata.name.en}`,
    ),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /shop/recycles')).toEqual([]);
});

test('with a slot chosen, selecting duplicates selects only those of that slot', async () => {
  const hat = avatarCatalog.items.find(
    item => item.slot === 'hat' && !item.is_starter,
  )!;
  server.setResponse('GET /me/inventory', {
    items: [
      createOwnedItem(yukata, { count: 3 }),
      createOwnedItem(hat, { count: 2 }),
    ],
  });
  await openShop('recycle');

  await pressByLabel('Set');
  await pressByLabel('Select all duplicates');

  expect(
    screen.getByLabelText('Recycle 2 items for 200 tokens'),
  ).toBeOnTheScreen();
});

describe('exchanges', () => {
  async function openFirstSuggestion() {
    server.setResponse('GET /me/wallet', createWallet(100, 50));
    server.setError('POST /shop/exchanges', 409, 'price_changed');
    await openShop('recycle');
    fireEvent.press((await screen.findAllByTestId('item-card'))[0]!);
  }

  test('the request names the price on the button', async () => {
    await openFirstSuggestion();

    await pressByLabel('Get it for 25 tokens');

    await screen.findByText(/number of tokens has changed/);
    expect(server.getRequests('POST /shop/exchanges')).toMatchObject([
      { body: { token_count: 25 } },
    ]);
  });

  test('a changed price replaces the one on the button', async () => {
    await openFirstSuggestion();
    server.setResponse('GET /shop', {
      ...SHOP,
      token_prices: { ...SHOP.token_prices, normal: 30 },
    });

    await pressByLabel('Get it for 25 tokens');

    expect(
      await screen.findByLabelText('Get it for 30 tokens'),
    ).toBeOnTheScreen();
  });
});
