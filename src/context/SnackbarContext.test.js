import {createSnackbarStore} from './SnackbarContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('dismisses a snackbar after six seconds', () => {
  const {getState, showSnackbar} = createSnackbarStore();
  showSnackbar({message: 'Saved'});

  jest.advanceTimersByTime(6000);

  expect(getState()).toBeNull();
});

test('restarts the timeout for a new snackbar', () => {
  const {getState, showSnackbar} = createSnackbarStore();
  showSnackbar({message: 'First'});
  jest.advanceTimersByTime(5000);

  showSnackbar({message: 'Second'});
  jest.advanceTimersByTime(5999);

  expect(getState()).toEqual({message: 'Second'});
});
