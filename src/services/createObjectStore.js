import {createStore} from './createStore';

/** A store whose `setState` merges fields, and notifies the listeners only if one differs. */
export function createObjectStore(initialState) {
  const store = createStore(initialState);

  function setState(changes) {
    const state = store.getState();
    if (Object.keys(changes).some(field => changes[field] !== state[field])) {
      store.setState({...state, ...changes});
    }
  }

  return {...store, setState};
}
