export const METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  mixed: 'call-split',
};

export const CUSTOM_LINE_ICON = 'dialpad';

/** `t` must have the `selling` namespace. */
export function getLineName(line, t) {
  return line.productId
    ? (line.name ?? t('common:unknownProduct'))
    : (line.description ?? t('customAmount'));
}

/** "2 × Honey jar, Lip balm" */
export function summarizeLines(lines, t) {
  return lines
    .map(line => {
      const name = getLineName(line, t);
      return line.qty > 1
        ? t('quantityTimes', {qty: line.qty, item: name})
        : name;
    })
    .join(', ');
}
