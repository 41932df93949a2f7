import type {
  BuyResult,
  KeyValueStorage,
  PointsStore,
  StorePack,
  StorePurchase,
} from '../../src/device/adapters';
import { ObservableValue } from '../../src/services/ObservableValue';
import { createClientId } from '../../src/utils/clientId';

export type PaymentChoice =
  | 'pay'
  | 'pay_later'
  | 'interrupt'
  | 'fail'
  | 'cancel';

type PaymentPrompt = {
  pack: StorePack;
  choose: (choice: PaymentChoice) => void;
};

type FakeTransaction = {
  transactionId: string;
  productId: string;
  buyerId: string;
  paidAtMs: number;
};

export const PENDING_DURATION_MS = 10_000;

const STORAGE_KEY = 'fakeStoreTransactions';

const PACKS: StorePack[] = [
  { id: 'points_300', price: '¥320' },
  { id: 'points_1000', price: '¥1,000' },
  { id: 'points_3200', price: '¥3,000' },
];

/** The receipt is unsigned JSON, which only the server's dev entry accepts. */
function createStorePurchase({
  paidAtMs,
  ...transaction
}: FakeTransaction): StorePurchase {
  const id = transaction.transactionId;
  return paidAtMs > Date.now()
    ? { id, status: 'pending' }
    : {
        id,
        status: 'paid',
        receipt: {
          store: 'app_store',
          signed_transaction: JSON.stringify(transaction),
        },
      };
}

/** Like a real store, it keeps unfinished purchases across restarts. `FakeStoreSheet` answers its prompt. */
export class FakePointsStore implements PointsStore {
  readonly prompt = new ObservableValue<PaymentPrompt | null>(null);

  constructor(private readonly storage: KeyValueStorage) {}

  async listPacks(): Promise<StorePack[]> {
    return PACKS;
  }

  async buy(packId: string, memberId: string): Promise<BuyResult> {
    const pack = PACKS.find(({ id }) => id === packId);
    if (!pack) {
      throw new Error(`Unknown packId "${packId}".`);
    }
    const choice = await new Promise<PaymentChoice>(choose =>
      this.prompt.setValue({ pack, choose }),
    );
    this.prompt.setValue(null);
    if (choice === 'cancel' || choice === 'fail') {
      return { status: choice === 'cancel' ? 'canceled' : 'failed' };
    }
    const transaction = {
      transactionId: createClientId(),
      productId: packId,
      buyerId: memberId,
      paidAtMs: Date.now() + (choice === 'pay_later' ? PENDING_DURATION_MS : 0),
    };
    await this.writeTransactions([
      ...(await this.readTransactions()),
      transaction,
    ]);
    // An app that is closed during the payment never receives the result.
    return choice === 'interrupt'
      ? new Promise(() => {})
      : createStorePurchase(transaction);
  }

  async listUnfinishedPurchases(memberId: string): Promise<StorePurchase[]> {
    return (await this.readTransactions())
      .filter(({ buyerId }) => buyerId === memberId)
      .map(createStorePurchase);
  }

  async finishPurchase(purchaseId: string): Promise<void> {
    const transactions = await this.readTransactions();
    await this.writeTransactions(
      transactions.filter(({ transactionId }) => transactionId !== purchaseId),
    );
  }

  private async readTransactions(): Promise<FakeTransaction[]> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  private writeTransactions(transactions: FakeTransaction[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(transactions));
  }
}
