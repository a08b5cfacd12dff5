import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);
export const SurfaceIdContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

export function useSurfaceId() {
  return useContext(SurfaceIdContext);
}
