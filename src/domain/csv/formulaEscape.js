// A spreadsheet set to another separator splits a cell even inside quotes, so a formula can also
// start after a separator. Existing apostrophes get one more, which makes the escape reversible.
const FORMULA_START = /(^|[,;\t\n])(?=['"]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START = /(^|[,;\t\n])'(?=['"]*[=+\-@＝＋－＠])/g;

/** Puts an apostrophe before anything that a spreadsheet could run as a formula. */
export function escapeFormulas(text) {
  return text.replace(FORMULA_START, "$1'");
}

export function unescapeFormulas(text) {
  return text.replace(ESCAPED_FORMULA_START, '$1');
}
