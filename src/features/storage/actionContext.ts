import type { Services } from '@/services/services';

import type { Repository } from './repository';

/** The first argument of every action. */
export interface ActionContext extends Services {
  repository: Repository;
}
