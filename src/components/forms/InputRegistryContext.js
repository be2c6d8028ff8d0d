import {createContext} from 'react';

/** A Form's text inputs, as a Map from field name to input ref, in the order they mounted. */
export const InputRegistryContext = createContext(null);
