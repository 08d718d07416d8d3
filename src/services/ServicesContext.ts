import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useLocale(): string {
  return useServices().localization.getLocale();
}
