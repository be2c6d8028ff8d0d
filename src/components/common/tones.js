/** The theme colours of a Badge or Notice. */
export const TONES = {
  neutral: {fill: 'surfaceVariant', content: 'text'},
  positive: {fill: 'profitContainer', content: 'profit'},
  negative: {fill: 'lossContainer', content: 'loss'},
  highlight: {fill: 'primaryContainer', content: 'text'},
  inverse: {fill: 'text', content: 'background'},
};
