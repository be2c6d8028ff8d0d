import {
  getButton,
  getField,
  getText,
  openApp,
  runQuery,
  seedProduct,
} from './support/app';
import {getProductButton} from './support/products';
import {
  addToCart,
  getCart,
  getSaveSaleButton,
  openPayment,
  openQuantitySheet,
  sellForCash,
} from './support/selling';
import {expect, test} from './support/test';

async function openWithProduct(page) {
  await openApp(page);
  await seedProduct(page);
}

test.describe('with a notch and a home indicator', () => {
  const SAFE_TOP = 59;
  const SAFE_BOTTOM = 810;

  test.beforeEach(async ({page, context}) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: {top: SAFE_TOP, bottom: page.viewportSize().height - SAFE_BOTTOM},
    });
    await openWithProduct(page);
  });

  function expectInSafeArea(locator) {
    return expect(async () => {
      const {y, height} = await locator.boundingBox();
      expect(y).toBeGreaterThanOrEqual(SAFE_TOP);
      expect(y + height).toBeLessThanOrEqual(SAFE_BOTTOM);
    }).toPass({timeout: 20_000});
  }

  test('keeps the header and tabs of Today in the safe area', async ({
    page,
  }) => {
    await expectInSafeArea(page.getByRole('button', {name: /^No event/}));
    await expectInSafeArea(page.getByRole('tab', {name: 'Today'}));
  });

  test('keeps the header and footer of Payment in the safe area', async ({
    page,
  }) => {
    await addToCart(page, 'Honey jar');

    await openPayment(page);

    await expectInSafeArea(getButton(page, 'Close'));
    await expectInSafeArea(getSaveSaleButton(page));
  });

  test('keeps the button of a sheet in the safe area', async ({page}) => {
    await openQuantitySheet(page, 'Honey jar');

    await expectInSafeArea(getButton(page, 'Set quantity'));
  });
});

test.describe('with reduced motion', () => {
  test.beforeEach(async ({page}) => {
    await page.emulateMedia({reducedMotion: 'reduce'});
    await openWithProduct(page);
  });

  test('does not scale the quantity badge of a tile', async ({page}) => {
    await addToCart(page, 'Honey jar');

    const scales = await getProductButton(page, 'Honey jar').evaluate(
      async tile => {
        const samples = new Set();
        tile.click();
        for (let frame = 0; frame < 15; frame += 1) {
          await new Promise(requestAnimationFrame);
          samples.add(tile.lastElementChild.style.transform);
        }
        return [...samples];
      },
    );

    expect(scales).toEqual(['scale(1)']);
  });

  /** Records an inline style of the first match of `selector`. The result holds its distinct values. */
  function recordStyleValues(page, selector, property) {
    return page.evaluateHandle(
      options => {
        const styleValues = [];
        new MutationObserver(() => {
          const value = document.querySelector(options.selector)?.style[
            options.property
          ];
          if (value && value !== styleValues.at(-1)) {
            styleValues.push(value);
          }
        }).observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        return styleValues;
      },
      {selector, property},
    );
  }

  test('does not slide the cart bar in', async ({page}) => {
    const transforms = await recordStyleValues(
      page,
      '[aria-label="Cart"]',
      'transform',
    );

    await addToCart(page, 'Honey jar');
    await getCart(page).waitFor();

    await expect
      .poll(() => transforms.jsonValue())
      .toEqual(['translateY(0px)']);
  });

  test('moves the break-even bar in one step', async ({page}) => {
    const eventId = await runQuery(page, 'createEvent', {
      name: 'Spring Fair',
      date: '2026-04-18',
      boothFeeMinor: 1000,
    });
    await runQuery(page, 'startEvent', eventId);
    await getText(page, '$10.00 to break even').waitFor();
    const widths = await recordStyleValues(
      page,
      '[aria-hidden] > [style*="width"][style*="%"]',
      'width',
    );

    await sellForCash(page, 'Honey jar');

    await expect.poll(() => widths.jsonValue()).toEqual(['0%', '50%']);
  });

  test('opens a sheet', async ({page}) => {
    await openQuantitySheet(page, 'Honey jar');

    await expect(getField(page, 'Quantity')).toBeInViewport({ratio: 1});
  });
});

test.describe('in a Japanese locale', () => {
  test.use({locale: 'ja-JP'});

  // scrollWidth is rounded, and an overflow of less than a pixel already truncates the text.
  function measureOverflow(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      range.getBoundingClientRect().width -
      element.getBoundingClientRect().width
    );
  }

  test('shows the whole price beside a low-stock badge', async ({page}) => {
    await openApp(page);

    await seedProduct(page, {priceMinor: 1100, stock: 3});

    await expect
      .poll(() => page.getByText('￥1,100').evaluate(measureOverflow))
      .toBeLessThanOrEqual(0);
  });
});
