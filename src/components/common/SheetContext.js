import {createContext} from 'react';

/** True inside a Sheet. */
export const SheetContext = createContext(false);
