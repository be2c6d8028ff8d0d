/**
 * Limits a picked date to the optional bounds. The native pickers do not
 * guarantee this: Android's time dialog ignores the bounds, and iOS reports
 * no change when the initial value is outside them.
 *
 * @param {Date} date
 * @param {{minimumDate?: Date, maximumDate?: Date}} bounds
 * @returns {Date}
 */
export function clampDate(date, {minimumDate, maximumDate}) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  if (maximumDate && date > maximumDate) {
    return maximumDate;
  }
  return date;
}
