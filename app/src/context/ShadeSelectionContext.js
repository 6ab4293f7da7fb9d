import { createContext } from 'react';

/**
 * `{ selectedShadeId, selectShade }` for the Visualize tab's swatches. It bypasses the lists that
 * contain them, so that a new selection does not re-render those lists.
 */
export const ShadeSelectionContext = createContext(null);
