import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The entry point's services, and those that `createRuntime` builds on them. */
export function useServices() {
  return useContext(ServicesContext);
}
