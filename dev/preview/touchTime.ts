const SEPARATE_TAP_INTERVAL_MS = 1000;

let touchTime = 0;

/**
 * A phone's press has a `timestamp`, by which a button detects a double tap; a click has none.
 * Both clicks of a double click receive the same value.
 */
export function addTouchTime(event: MouseEvent): void {
  if (event.detail <= 1) {
    touchTime += SEPARATE_TAP_INTERVAL_MS;
  }
  Object.assign(event, { timestamp: touchTime });
}
