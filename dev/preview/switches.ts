import type { Unsubscribe } from '../../src/device/adapters';

export type SwitchName = 'offline' | 'imagesDenied' | 'notificationsDenied';

// The panel and the phone's iframe share the tab's session storage.
export function getSwitchKey(name: SwitchName): string {
  return `switch:${name}`;
}

export function isSwitchOn(name: SwitchName): boolean {
  return sessionStorage.getItem(getSwitchKey(name)) === 'true';
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  sessionStorage.setItem(getSwitchKey(name), String(isOn));
}

/** Reports changes that the panel makes while the app runs in its iframe. */
export function subscribeToSwitches(listener: () => void): Unsubscribe {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
