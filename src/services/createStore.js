/** An observable value outside React, in the shape that `useSyncExternalStore` reads. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
