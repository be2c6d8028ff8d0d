import {scaleRounded, sumBy} from './money';
import {filterBySearch} from './text';

const MAX_SUGGESTION_COUNT = 5;

/** Events whose names have the same key are one market. Case and spacing are ignored. */
export function getMarketKey(name) {
  return name.normalize('NFC').replace(/\s+/g, '').toLowerCase();
}

/** The first event of each market. Pass the events latest first. */
export function listLatestPerMarket(events) {
  const eventsByKey = new Map();
  for (const event of events) {
    const key = getMarketKey(event.name);
    eventsByKey.set(key, eventsByKey.get(key) ?? event);
  }
  return [...eventsByKey.values()];
}

/** The markets that match a partly typed name, without the one that is typed in full. */
export function suggestMarkets(markets, typedName) {
  return filterBySearch(markets, typedName, market => market.name)
    .filter(market => market.name !== typedName)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function filterByMarket(events, name) {
  const key = getMarketKey(name);
  return events.filter(event => getMarketKey(event.name) === key);
}

/** The mean profit of events that have `totals`, or null for no events. */
export function calculateAverageProfit(events) {
  const profitMinor = sumBy(events, event => event.totals.profitMinor);
  return events.length > 0 ? scaleRounded(profitMinor, 1, events.length) : null;
}
