import {getText, openTab} from './app';

const ERROR_MESSAGE = 'Injected render failure';

/**
 * Makes the product list throw while it renders, and waits for the error boundary. React logs the
 * error, so it is removed from `consoleErrors`.
 */
export async function crashProductList(page, consoleErrors) {
  const restoreFormat = await page.evaluateHandle(message => {
    const {prototype} = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format');
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
    return () => {
      Object.defineProperty(prototype, 'format', descriptor);
    };
  }, ERROR_MESSAGE);
  await openTab(page, 'Products');
  await getText(page, 'Something went wrong').waitFor();
  await restoreFormat.evaluate(restore => restore());

  const otherErrors = consoleErrors.filter(
    text => !text.includes(ERROR_MESSAGE),
  );
  consoleErrors.splice(0, Infinity, ...otherErrors);
}
