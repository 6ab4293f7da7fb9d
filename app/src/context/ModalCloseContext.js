import { createContext } from 'react';

/** The callback with which a closing sheet or dialog notifies the Screen that contains it. */
export const ModalCloseContext = createContext(() => {});
