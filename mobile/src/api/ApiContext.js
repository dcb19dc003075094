import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** @returns {ReturnType<typeof import('./createApiClient').createApiClient>} */
export function useApi() {
  return useContext(ApiContext);
}
