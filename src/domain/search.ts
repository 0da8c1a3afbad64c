const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
const SEPARATORS = /[\s-]+/g;

/** Folds case, accents, apostrophes and hyphens, so "Mata-Leão" and "mata leao" compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim()
    .toLowerCase();
}

/** Returns the items that have a term containing `query`; prefix matches come first. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getTerms: (item: Item) => readonly string[],
): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const terms = getTerms(item).map(normalizeSearchText);
    if (terms.some((term) => term.startsWith(normalizedQuery))) {
      prefixMatches.push(item);
    } else if (terms.some((term) => term.includes(normalizedQuery))) {
      otherMatches.push(item);
    }
  }
  return [...prefixMatches, ...otherMatches];
}
