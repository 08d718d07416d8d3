import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { ActionContext } from './actionContext';
import { useActionContext } from './useActionContext';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Your list hasn’t changed.';

/** Runs `action` as a mutation. The query client logs a failure under the name `operation`. */
export function useActionMutation<Result, Input = void>(
  operation: string,
  action: (context: ActionContext, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError' | 'onSettled'>,
): UseMutationResult<Result, Error, Input> {
  const context = useActionContext();
  return useMutation({
    mutationKey: [operation],
    mutationFn: (input) => action(context, input),
    ...options,
  });
}
