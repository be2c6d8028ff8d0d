import {getButton, getChoice, pickDateTime, runQuery} from './app';

/** Today in the page's time zone, as YYYY-MM-DD. */
export function getPageDate(page) {
  return page.evaluate(() => new Date().toLocaleDateString('en-CA'));
}

/** Records a cash sale at `hour` UTC on `date`. Without `productId` it is a custom amount. */
export function seedSaleOnDate(
  page,
  {date, hour = 12, discountMinor, ...line},
) {
  return runQuery(page, 'createSale', {
    method: 'cash',
    discountMinor,
    saleTime: {
      soldAt: `${date}T${String(hour).padStart(2, '0')}:00:00.000Z`,
      utcOffsetMinutes: 0,
    },
    lines: [{productId: null, qty: 1, unitCostMinor: 0, ...line}],
  });
}

export function seedExpenseOnDate(page, fields) {
  return runQuery(page, 'saveExpense', {category: 'travel', ...fields});
}

/** Records an ended event with one sale. */
export async function seedEventWithSale(
  page,
  {name, date, boothFeeMinor, ...sale},
) {
  const id = await runQuery(page, 'createEvent', {name, date, boothFeeMinor});
  await runQuery(page, 'startEvent', id);
  await seedSaleOnDate(page, {date, ...sale});
  await runQuery(page, 'endEvent', {id});
}

/** Fills in the custom range sheet, and presses its button. */
export async function chooseCustomRange(page, startDate, endDate) {
  await getChoice(page, 'Custom').click();
  await page.getByRole('button', {name: /^First day/}).click();
  await pickDateTime(page, startDate);
  await page.getByRole('button', {name: /^Last day/}).click();
  await pickDateTime(page, endDate);
  await getButton(page, 'Use these dates').click();
}

/** `name` is the start of the chart's summary. */
export function getChart(page, name) {
  return page.getByRole('figure', {name});
}

/** Scrolls a section of the report to the top of the screen. */
export function scrollToHeading(page, name) {
  return page
    .getByRole('heading', {name})
    .evaluate(heading => heading.scrollIntoView());
}

/** Drags a finger 200 points up from the centre of `locator`. */
export async function dragUpByTouch(page, locator) {
  // Waits until nothing covers the element, such as a closing sheet.
  await locator.click({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTouchEmulationEnabled', {enabled: true});
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  const getPoint = distance => ({
    x: x + width / 2,
    y: y + height / 2 - distance,
  });
  await sendTouch('touchStart', [getPoint(0)]);
  for (const distance of [5, 50, 100, 150, 200]) {
    await sendTouch('touchMove', [getPoint(distance)]);
  }
  await sendTouch('touchEnd', []);
}
