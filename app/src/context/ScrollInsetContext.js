import { createContext } from 'react';

/** The bottom padding with which content that scrolls under the home bar ends clear of it. */
export const ScrollInsetContext = createContext(0);
