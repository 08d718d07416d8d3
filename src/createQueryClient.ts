import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { FreeLimitError } from '@/features/returns/freeLimit';
import type { CrashReporter } from '@/services/device';

/** Logs every failed query and mutation under the first element of its key. */
export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => crashReporter.recordError(error, String(queryKey[0])),
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, { options }) {
        if (error instanceof FreeLimitError) return;
        crashReporter.recordError(error, String(options.mutationKey?.[0]));
      },
    }),
    defaultOptions: {
      // Retries would multiply the request timeout, and local reads must also run offline.
      queries: {
        retry: false,
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
