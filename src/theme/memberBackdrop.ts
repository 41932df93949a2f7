import { type BackdropName, LIGHT_BACKDROPS } from './colors';
import { useTheme } from './ThemeProvider';

const BACKDROP_NAMES = Object.keys(LIGHT_BACKDROPS) as BackdropName[];

/** Maps `memberId` to the same backdrop on every screen and device. */
function getBackdropName(memberId: string): BackdropName {
  const checksum = [...memberId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return BACKDROP_NAMES[checksum % BACKDROP_NAMES.length] ?? 'rose';
}

export function useMemberBackdrop(memberId: string): string {
  return useTheme().backdrops[getBackdropName(memberId)];
}
