import {
  failStatements,
  getButton,
  getChoice,
  getField,
  getText,
  openApp,
  openTab,
  runQuery,
  seedProduct,
  stopFailingStatements,
} from './support/app';
import {
  fillFields,
  getProductButton,
  openNewProduct,
  openProduct,
  saveProduct,
} from './support/products';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

function seedSale(page, productId, qty) {
  return runQuery(page, 'createSale', {
    method: 'cash',
    lines: [{productId, qty, unitPriceMinor: 800, unitCostMinor: 300}],
  });
}

async function restock(page, quantity) {
  await getField(page, 'Quantity to add').fill(quantity);
  await getButton(page, `Add ${quantity} to stock`).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 1: a first product appears in Products and on Today', async ({
  page,
}) => {
  await openNewProduct(page);
  await fillFields(page, {
    Name: 'Honey jar',
    Price: '8.00',
    'Unit cost': '3.00',
    'In stock': '10',
  });
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toHaveAccessibleName(
    'Honey jar $8.00 · cost $3.00 10 in stock',
  );
  await openTab(page, 'Today');
  await expect(
    page.getByRole('searchbox', {name: 'Search products'}),
  ).toBeHidden();
  await expect(getProductButton(page, 'Honey jar')).toBeVisible();
});

test('acceptance 6: a product at its threshold needs restock until 5 are added', async ({
  page,
}) => {
  await seedProduct(page, {stock: 3, lowStockAt: 3});
  await openTab(page, 'Products');
  await getChoice(page, 'Needs restock 1').click();
  await expect(getProductButton(page, 'Honey jar')).toBeVisible();

  await getButton(page, 'Restock Honey jar').click();
  await restock(page, '5');

  await expect(getText(page, 'Nothing needs restocking')).toBeVisible();
  await getChoice(page, 'All 1').click();
  await expect(getProductButton(page, 'Honey jar')).toContainText('8 in stock');
});

test('opens the restock sheet on a swipe', async ({page}) => {
  await seedProduct(page);
  await openTab(page, 'Products');
  const {x, y, width} = await getProductButton(page, 'Honey jar').boundingBox();

  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 20, {steps: 10});
  await page.mouse.up();
  await restock(page, '2');

  await expect(getProductButton(page, 'Honey jar')).toContainText(
    '12 in stock',
  );
});

test('keeps a price with a decimal comma after reopening and saving', async ({
  page,
}) => {
  await openNewProduct(page);
  await fillFields(page, {Name: 'Honey jar', Price: '8,50'});
  await saveProduct(page);

  await openProduct(page, 'Honey jar');
  await expect(getField(page, 'Price')).toHaveValue('8.50');
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toContainText('$8.50');
});

test('explains each invalid price and keeps the other input', async ({
  page,
}) => {
  const messagesByPrice = [
    ['', 'Enter an amount'],
    ['abc', 'Enter an amount like 12.00'],
    ['-1', 'This can’t be below zero'],
    ['1e3', 'Enter an amount like 12.00'],
    ['1000000.01', 'The most is $1,000,000.00'],
    ['1.234', 'Use at most 2 decimal places'],
  ];
  await openNewProduct(page);
  await getField(page, 'Name').fill('Honey jar');

  for (const [price, message] of messagesByPrice) {
    await getField(page, 'Price').fill(price);
    await getButton(page, 'Save product').click();
    await expect(page.getByRole('alert')).toHaveText(message);
  }

  await expect(getField(page, 'Name')).toHaveValue('Honey jar');
});

test('saves names with symbols and finds them by search', async ({page}) => {
  const searchTextsByName = {
    'Honey, "raw"': '"raw"',
    '50% off_': '%',
    'Crème 🍯': 'creme',
    '=1+1': '=1',
  };
  for (const name of Object.keys(searchTextsByName)) {
    await openNewProduct(page);
    await fillFields(page, {Name: name, Price: '1'});
    await saveProduct(page);
  }

  for (const [name, searchText] of Object.entries(searchTextsByName)) {
    await page.getByRole('searchbox').fill(searchText);
    await expect(page.getByRole('button', {name: /cost/})).toHaveCount(1);
    await expect(getProductButton(page, name)).toBeVisible();
  }
});

test('offers all products when a filter hides the match', async ({page}) => {
  await seedProduct(page);
  await seedProduct(page, {name: 'Oat soap', stock: 0});
  await openTab(page, 'Products');
  await page.getByRole('radio', {name: 'Needs restock'}).click();
  await page.getByRole('searchbox').fill('honey');

  await getButton(page, 'Search all products').click();

  await expect(getProductButton(page, 'Honey jar')).toBeVisible();
});

test('focuses the name of a new product', async ({page}) => {
  await openNewProduct(page);

  await expect(getField(page, 'Name')).toBeFocused();
});

test('keeps the stock change of a sale that arrives while the form is open', async ({
  page,
}) => {
  const productId = await seedProduct(page);
  await openProduct(page, 'Honey jar');
  await getField(page, 'Name').fill('Raw honey');

  await seedSale(page, productId, 2);
  await saveProduct(page);

  await expect(getProductButton(page, 'Raw honey')).toContainText('8 in stock');
});

test('adds a restock to a count typed in the open form', async ({page}) => {
  await seedProduct(page);
  await openProduct(page, 'Honey jar');
  await getField(page, 'In stock').fill('20');

  await getButton(page, 'Restock').click();
  await restock(page, '5');
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toContainText(
    '25 in stock',
  );
});

test('saves a new price while stock is negative', async ({page}) => {
  await seedSale(page, await seedProduct(page), 12);
  await openProduct(page, 'Honey jar');

  await getField(page, 'Price').fill('9');
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toHaveAccessibleName(
    'Honey jar $9.00 · cost $3.00 −2 in stock',
  );
});

test('does not track a new product whose stock is left blank', async ({
  page,
}) => {
  await openNewProduct(page);

  await fillFields(page, {Name: 'Honey jar', Price: '8'});
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toHaveAccessibleName(
    'Honey jar $8.00 · cost $0.00',
  );
});

test('flags a new product whose stock is 0', async ({page}) => {
  await openNewProduct(page);

  await fillFields(page, {Name: 'Honey jar', Price: '8', 'In stock': '0'});
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toContainText(
    'Out of stock',
  );
});

test('turns tracking off again when the typed count is cleared', async ({
  page,
}) => {
  await openNewProduct(page);
  await getField(page, 'In stock').fill('4');

  await getField(page, 'In stock').clear();

  await expect(
    page.getByRole('switch', {name: /^Track stock/}),
  ).not.toBeChecked();
});

test.describe('an untracked product with sales', () => {
  test.beforeEach(async ({page}) => {
    const productId = await seedProduct(page, {trackStock: false, stock: null});
    await seedSale(page, productId, 12);
    await openProduct(page, 'Honey jar');
  });

  test('shows no negative stock in its form', async ({page}) => {
    await expect(getField(page, 'In stock')).toHaveValue('');
  });

  test('is tracked from the count typed in its form', async ({page}) => {
    await getField(page, 'In stock').fill('20');
    await saveProduct(page);

    await expect(getProductButton(page, 'Honey jar')).toContainText(
      '20 in stock',
    );
  });
});

test('archives a product with sales and restores it', async ({page}) => {
  await seedSale(page, await seedProduct(page), 1);
  await openProduct(page, 'Honey jar');

  await getButton(page, 'Delete product').click();
  await getButton(page, 'Archive').click();
  await getChoice(page, 'Archived').click();
  await getButton(page, 'Restore Honey jar').click();

  await expect(getChoice(page, 'All 1')).toBeVisible();
});

test('deletes a product without asking about unsaved edits', async ({page}) => {
  await seedProduct(page);
  await openProduct(page, 'Honey jar');
  await getField(page, 'Price').fill('9');

  await getButton(page, 'Delete product').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Add your first product')).toBeVisible();
});

test('duplicates a product without its stock', async ({page}) => {
  await seedProduct(page);
  await openProduct(page, 'Honey jar');

  await getButton(page, 'Duplicate product').click();
  await expect(getField(page, 'Name')).toHaveValue('Honey jar (copy)');
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar (copy)')).toHaveAccessibleName(
    'Honey jar (copy) $8.00 · cost $3.00',
  );
});

test('keeps the input for another attempt when a save fails', async ({
  page,
}) => {
  await openNewProduct(page);
  await fillFields(page, {Name: 'Honey jar', Price: '8', 'In stock': '4'});
  await failStatements(page, /INTO stock_moves/);
  await getButton(page, 'Save product').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await stopFailingStatements(page);
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toContainText('4 in stock');
});
