import type { NetworkStatus, Unsubscribe } from '../../src/device/adapters';

export class FakeNetworkStatus implements NetworkStatus {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
