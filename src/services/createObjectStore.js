/** Immutable state with the `getState` and `subscribe` that `useSyncExternalStore` takes. */
export function createObjectStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  function getState() {
    return state;
  }

  /** Merges `changes`, and notifies the listeners if a field differs. */
  function setState(changes) {
    if (Object.keys(changes).some(field => changes[field] !== state[field])) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener());
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {getState, setState, subscribe};
}
