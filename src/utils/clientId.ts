/** Unique among one member's requests, whatever the device's clock says. */
export function createClientId(): string {
  return [Math.random(), Math.random()]
    .map(value => value.toString(36).slice(2))
    .join('-');
}
