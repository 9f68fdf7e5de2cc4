import { createContext, use } from 'react';

/** The device and network adapters that the entry point hands to the app. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
