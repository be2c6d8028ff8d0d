import {MAX_NAME_LENGTH, MAX_PRICE} from '../../src/domain/limits';
import {convertToMinor} from '../../src/domain/money';

const NAME_SUFFIX =
  ' of the Worshipful Wildflower and Woodland Beekeepers Guild';

function stretchName(name) {
  return (name + NAME_SUFFIX).slice(0, MAX_NAME_LENGTH).trim();
}

/** The catalog with names of the greatest length, and amounts scaled up to the greatest price. */
export function stretchToLimits(catalog, currency) {
  const highestPrice = Math.max(
    ...catalog.products.map(({draft}) => draft.priceMinor),
  );
  const scaleAmount = amountMinor =>
    Math.round(
      (amountMinor * convertToMinor(MAX_PRICE, currency)) / highestPrice,
    );
  const stretchMarket = market => ({
    ...market,
    name: stretchName(market.name),
    boothFeeMinor: scaleAmount(market.boothFeeMinor),
  });
  const stretchEvent = event => ({
    ...event,
    market: stretchMarket(event.market),
  });

  return {
    products: catalog.products.map(({draft, ...product}) => ({
      ...product,
      draft: {
        ...draft,
        name: stretchName(draft.name),
        priceMinor: scaleAmount(draft.priceMinor),
        unitCostMinor: scaleAmount(draft.unitCostMinor),
      },
    })),
    weeklyMarket: stretchMarket(catalog.weeklyMarket),
    pastEvents: catalog.pastEvents.map(stretchEvent),
    plannedEvents: catalog.plannedEvents.map(stretchEvent),
    expenses: catalog.expenses.map(expense => ({
      ...expense,
      amountMinor: scaleAmount(expense.amountMinor),
    })),
  };
}
