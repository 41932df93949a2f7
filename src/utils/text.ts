/** Counts Unicode code points, as the API and the database do; `text.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036F]/g;

/** Removes differences of case, character width, Latin diacritics and kana script. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITIC_PATTERN, '')
    .normalize('NFC')
    .replace(KATAKANA_PATTERN, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    )
    .toLowerCase()
    .trim();
}
