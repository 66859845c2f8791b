/** Ignores case and accents, and keeps the index of every character. */
export function foldText(text: string): string {
  return text.replace(/\p{L}/gu, (letter) => {
    const baseLetter = letter.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
    // A Hangul syllable decomposes into several letters.
    return baseLetter.length === letter.length ? baseLetter : letter;
  });
}

/** Returns whether one of `fields` contains `searchText`, whatever its case and accents. */
export function matchesSearch(searchText: string, ...fields: string[]): boolean {
  const term = foldText(searchText.trim());
  return fields.some((field) => foldText(field).includes(term));
}
