import {createContext, useContext} from 'react';

import type {AppConfig} from '../../config';

export const ConfigContext = createContext<AppConfig | null>(null);

export function useConfig(): AppConfig {
  const config = useContext(ConfigContext);
  if (config === null) {
    throw new Error('useConfig was called outside ConfigContext');
  }
  return config;
}
