import {convertToMinor, formatDecimal, scaleRounded} from './money';

const STEP_MULTIPLIERS = [1, 2, 5];
const MAX_SECTION_COUNT = 5;
const MAGNITUDE_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

/**
 * @typedef {object} ValueAxis
 * @property {number} step
 * @property {number} positiveSectionCount At least 1.
 * @property {number} negativeSectionCount
 * @property {number[]} ticks From the highest to the lowest.
 */

/**
 * An axis of round numbers that contains zero and every value.
 *
 * @param {number[]} values
 * @param {number} minimumStep A power of ten.
 * @returns {ValueAxis}
 */
export function calculateValueAxis(values, minimumStep) {
  const highestValue = Math.max(0, ...values);
  const greatestLoss = Math.abs(Math.min(0, ...values));

  for (let magnitude = minimumStep; ; magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = magnitude * multiplier;
      const positiveSectionCount = Math.max(Math.ceil(highestValue / step), 1);
      const negativeSectionCount = Math.ceil(greatestLoss / step);
      const sectionCount = positiveSectionCount + negativeSectionCount;
      if (sectionCount <= MAX_SECTION_COUNT) {
        const ticks = Array.from(
          {length: sectionCount + 1},
          (_, index) => (positiveSectionCount - index) * step,
        );
        return {step, positiveSectionCount, negativeSectionCount, ticks};
      }
    }
  }
}

/**
 * Centres labels under equally wide slots, at the shortest regular interval at which none touch.
 *
 * @param {{slotCount: number, plotWidth: number, labelWidth: number, overhang: number}} layout
 *   `overhang` is how far a label may extend beyond either end of the plot.
 * @returns {Array<{index: number, left: number}>}
 */
export function placeAxisLabels({slotCount, plotWidth, labelWidth, overhang}) {
  const slotWidth = plotWidth / slotCount;
  const stride = Math.ceil(labelWidth / slotWidth);
  return Array.from({length: slotCount}, (_, index) => ({
    index,
    left: (index + 0.5) * slotWidth - labelWidth / 2,
  }))
    .filter(
      ({left}) =>
        left >= -overhang && left + labelWidth <= plotWidth + overhang,
    )
    .filter((_, position) => position % stride === 0);
}

/**
 * The largest scale, at most 1, at which labels centred under equally wide slots do not touch.
 *
 * @param {number[]} labelWidths
 */
export function calculateLabelScale(labelWidths, slotWidth) {
  const requiredDistances = labelWidths
    .slice(1)
    .map((width, index) => (labelWidths[index] + width) / 2);
  return slotWidth / Math.max(slotWidth, ...requiredDistances);
}

/** The slot under a horizontal position, or the nearest one if the position is outside the plot. */
export function getSlotIndex({slotCount, plotWidth, x}) {
  const index = Math.floor((x / plotWidth) * slotCount);
  return Math.min(Math.max(index, 0), slotCount - 1);
}

/**
 * An amount rounded to a few digits: "$4.50", "$290", "$1.5K", "−$20M". Hermes on iOS has no compact notation.
 *
 * @param {import('./formatter').Formatter} formatter
 */
export function formatCompactAmount(amountMinor, formatter) {
  const minorPerMajor = convertToMinor(1, formatter.currency);
  const absoluteMinor = Math.abs(amountMinor);
  if (absoluteMinor < 10 * minorPerMajor) {
    return formatter.formatShortAmount(amountMinor);
  }

  const getUnit = exponent => minorPerMajor * 1000 ** exponent;
  let exponent = 0;
  while (
    exponent < MAGNITUDE_SUFFIXES.length - 1 &&
    scaleRounded(absoluteMinor, 1, getUnit(exponent)) >= 1000
  ) {
    exponent += 1;
  }
  const tenths = scaleRounded(absoluteMinor, 10, getUnit(exponent));
  const digits =
    exponent > 0 && tenths < 1000 && tenths % 10 !== 0
      ? formatDecimal(tenths, 1, formatter.decimalSeparator)
      : String(scaleRounded(absoluteMinor, 1, getUnit(exponent)));

  // Formatting one unit gives the locale's position of the sign and the currency symbol.
  return formatter
    .formatShortAmount(Math.sign(amountMinor) * minorPerMajor)
    .replace(formatter.formatInteger(1), digits + MAGNITUDE_SUFFIXES[exponent]);
}
