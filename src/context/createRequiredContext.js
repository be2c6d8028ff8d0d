import {createContext, useContext} from 'react';

/** @returns {[import('react').Context, () => any]} A context, and a hook that throws outside it. */
export function createRequiredContext(name) {
  const Context = createContext(null);
  function useRequiredContext() {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }
  return [Context, useRequiredContext];
}
