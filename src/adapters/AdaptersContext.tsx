import {createContext, type PropsWithChildren, useContext} from 'react';

import type {Adapters} from './Adapters';

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{adapters: Adapters}>) {
  return (
    <AdaptersContext.Provider value={adapters}>
      {children}
    </AdaptersContext.Provider>
  );
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters was called outside AdaptersProvider');
  }
  return adapters;
}
