import { createContext, useMemo } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';
import { useServices } from '@/services/ServicesContext';

import type { ActionContext } from './actionContext';
import type { Repository } from './repository';

export const RepositoryContext = createContext<Repository | null>(null);
RepositoryContext.displayName = 'RepositoryContext';

export function useActionContext(): ActionContext {
  const services = useServices();
  const repository = useRequiredContext(RepositoryContext);
  return useMemo(() => ({ ...services, repository }), [services, repository]);
}
