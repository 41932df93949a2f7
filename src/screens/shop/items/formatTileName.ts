/** Japanese wraps at any character, so a name's parenthesized color starts a new line. */
export function formatTileName(name: string): string {
  return name.replace('（', '\n（');
}
