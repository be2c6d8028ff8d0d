// name, category, iconName, priceMinor, unitCostMinor, stock today, relative popularity
const ROWS = [
  ['Honey jar', 'Honey', 'beehive-outline', 800, 300, 24, 9],
  ['Hot honey', 'Honey', 'chili-mild', 1100, 420, 3, 4],
  ['Honeycomb', 'Honey', 'hexagon-multiple-outline', 1400, 500, 9, 2],
  ['Pillar candle', 'Home', 'candle', 1200, 450, 16, 3],
  ['Lip balm', 'Skin care', 'lipstick', 400, 90, 41, 6],
  ['Oat soap', 'Skin care', 'hand-wash-outline', 650, 180, 0, 3],
  ['Herbal tea', 'Pantry', 'tea-outline', 700, 210, 18, 2],
  ['Gift box', 'Home', 'gift-outline', 2800, 1100, 6, 1],
  ['Seed pack', 'Home', 'flower-outline', 300, 60, 32, 2],
  ['Wax wrap', 'Home', 'leaf', 900, 280, 14, 1],
  ['Cookies', 'Pantry', 'cookie-outline', 350, 110, 20, 3],
  ['Iced tea', 'Pantry', 'cup-outline', 450, 70, null, 2],
];

const DEMO_PRODUCTS = ROWS.map(
  ([
    name,
    category,
    iconName,
    priceMinor,
    unitCostMinor,
    stock,
    popularity,
  ]) => ({
    draft: {
      name,
      category,
      iconName,
      priceMinor,
      unitCostMinor,
      trackStock: stock !== null,
    },
    stock,
    popularity,
  }),
);

const RIVERSIDE = {
  name: 'Riverside Farmers Market',
  location: 'Riverside Park',
  boothFeeMinor: 4500,
};
const OLD_TOWN = {
  name: 'Old Town Craft Fair',
  location: 'Market Square',
  boothFeeMinor: 11000,
  notes:
    'Pitch 14, by the fountain. Unload before 9 and bring the second table.',
};
const NIGHT_MARKET = {
  name: 'Night Market',
  location: 'Harbour Street',
  boothFeeMinor: 9000,
};
const MAKERS_POP_UP = {
  name: 'Makers’ Pop-up',
  location: 'The Old Brewery',
  boothFeeMinor: 6000,
};

/** Oldest first. `saleCount` is per day. */
const PAST_EVENTS = [
  {market: RIVERSIDE, daysAgo: 84, startHour: 8, saleCount: 22},
  {market: RIVERSIDE, daysAgo: 70, startHour: 8, saleCount: 27},
  {market: OLD_TOWN, daysAgo: 56, startHour: 10, saleCount: 20, dayCount: 2},
  {market: RIVERSIDE, daysAgo: 49, startHour: 8, saleCount: 25},
  {market: RIVERSIDE, daysAgo: 42, startHour: 8, saleCount: 31},
  {market: RIVERSIDE, daysAgo: 35, startHour: 8, saleCount: 29},
  {market: RIVERSIDE, daysAgo: 28, startHour: 8, saleCount: 30},
  {
    market: RIVERSIDE,
    daysAgo: 21,
    startHour: 8,
    saleCount: 36,
    cashDifferenceMinor: 50,
  },
  {market: NIGHT_MARKET, daysAgo: 16, startHour: 17, saleCount: 7},
  {
    market: OLD_TOWN,
    daysAgo: 14,
    startHour: 10,
    saleCount: 48,
    cashDifferenceMinor: -200,
  },
  {
    market: RIVERSIDE,
    daysAgo: 7,
    startHour: 8,
    saleCount: 41,
    paidOutCashMinor: 600,
  },
];

const PLANNED_EVENTS = [
  {market: RIVERSIDE, daysAhead: 7},
  {market: MAKERS_POP_UP, daysAhead: 13},
];

const OTHER_EXPENSES = [
  {
    daysAgo: 80,
    category: 'supplies',
    amountMinor: 6400,
    note: 'Table cloth and price tags',
  },
  {
    daysAgo: 60,
    category: 'materials',
    amountMinor: 14500,
    note: 'Beeswax and wicks',
    includedInUnitCost: true,
  },
  {daysAgo: 40, category: 'other', amountMinor: 5500, note: 'Stall insurance'},
  {
    daysAgo: 19,
    category: 'materials',
    amountMinor: 9200,
    note: 'Glass jars and lids',
  },
  {daysAgo: 10, category: 'supplies', amountMinor: 3800, note: 'Paper bags'},
  {
    daysAgo: 4,
    category: 'other',
    amountMinor: 1200,
    note: 'Food hygiene refresher',
  },
];

export const DEMO_CATALOG = {
  products: DEMO_PRODUCTS,
  weeklyMarket: RIVERSIDE,
  pastEvents: PAST_EVENTS,
  plannedEvents: PLANNED_EVENTS,
  expenses: OTHER_EXPENSES,
};
