import {addProduct, createTestDatabase, getStock} from '../../test/factories';
import {buildSaleDraft, createProductLine} from '../domain/cart';
import {listSales} from '../queries/saleLists';
import {createCartService} from './createCartService';

let database;
let honey;
let cart;

beforeEach(async () => {
  database = await createTestDatabase();
  honey = await addProduct(database);
  cart = createCartService(database, 'USD');
  cart.addCartLine(createProductLine(honey, 2));
});

function checkOutForCash() {
  return cart.checkOut(buildSaleDraft(cart.getState(), 'cash'));
}

async function getLinesAfterRestart(currency = 'USD') {
  const restartedCart = createCartService(database, currency);
  await restartedCart.loadCart();
  return restartedCart.getState().lines;
}

function rejectNewSales() {
  return database.read(({query}) =>
    query(
      "CREATE TRIGGER reject_sales BEFORE INSERT ON sales BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );
}

test('restores the cart after a restart', async () => {
  expect(await getLinesAfterRestart()).toMatchObject([
    {name: 'Honey jar', qty: 2},
  ]);
});

test('does not restore a cart in another currency', async () => {
  expect(await getLinesAfterRestart('JPY')).toEqual([]);
});

test('does not restore a cart that was sold', async () => {
  await checkOutForCash();

  expect(await getLinesAfterRestart()).toEqual([]);
});

test('saves one sale when checkOut is called twice with the same draft', async () => {
  const draft = buildSaleDraft(cart.getState(), 'cash');

  await Promise.all([cart.checkOut(draft), cart.checkOut(draft)]);

  expect(await database.read(listSales)).toHaveLength(1);
});

test('starts the next sale with a tap made during the save', async () => {
  const checkOutPromise = checkOutForCash();

  cart.addCartLine(createProductLine(honey));
  await checkOutPromise;

  expect(await getLinesAfterRestart()).toMatchObject([{qty: 1}]);
});

test('keeps the cart, and a tap made meanwhile, when the save fails', async () => {
  await rejectNewSales();
  const checkOutPromise = checkOutForCash();

  cart.addCartLine(createProductLine(honey));

  await expect(checkOutPromise).rejects.toMatchObject({message: 'disk full'});
  expect(cart.getState().lines).toMatchObject([{qty: 3}]);
});

test('refills the cart on undo', async () => {
  await cart.undoCheckOut(await checkOutForCash());

  expect(await getLinesAfterRestart()).toMatchObject([{qty: 2}]);
});

test('takes stock once when an undone sale is saved again', async () => {
  await cart.undoCheckOut(await checkOutForCash());

  await checkOutForCash();

  expect(await getStock(database, honey)).toBe(8);
});

test('drops the discount with the last line', () => {
  cart.updateCart({discount: {amountMinor: 100}});

  cart.setCartLineQuantity(createProductLine(honey), 0);

  expect(cart.getState().discount).toBeNull();
});
