// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Trims typed text and removes control characters other than tab and newline. Blank is null. */
export function cleanText(text) {
  return (text ?? '').replace(CONTROL_CHARACTERS, '').trim() || null;
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Lower case without accents, for searching and sorting. */
export function foldText(text) {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/**
 * Keeps the items whose text contains every word of `searchText`, ignoring case and accents.
 *
 * @template Item
 * @param {Item[]} items
 * @param {string} searchText
 * @param {(item: Item) => string} getText
 */
export function filterBySearch(items, searchText, getText) {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = foldText(getText(item));
    return words.every(word => text.includes(word));
  });
}

/** The first characters of the first two words, in upper case. */
export function getInitials(name) {
  return name
    .split(/[\s\-–,"'(]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
