import {convertToMinor} from './money';

const SUGGESTION_COUNT = 3;
const NOTE_SERIES = [1, 2, 5];

/** The next amounts above the total that a customer can make from one kind of note. */
export function suggestCashAmounts(totalMinor, currency) {
  const amounts = new Set();
  for (
    let unit = convertToMinor(1, currency);
    amounts.size < SUGGESTION_COUNT;
    unit *= 10
  ) {
    for (const note of NOTE_SERIES.map(multiple => multiple * unit)) {
      const isLikelyNote = note > totalMinor / 3;
      const paysExactly = totalMinor > note && totalMinor % note === 0;
      if (isLikelyNote && !paysExactly) {
        amounts.add((Math.floor(totalMinor / note) + 1) * note);
      }
    }
  }
  return [...amounts].sort((a, b) => a - b).slice(0, SUGGESTION_COUNT);
}
