import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Repository } from './repository';
import type { ReturnItem } from './returnItemSchema';
import type { StoredData } from './storageFormat';
import { useActionContext } from './useActionContext';

const STORED_DATA_QUERY_KEY = ['readStoredData'];

/** Copies each commit into the query cache. Returns the function that stops it. */
export function connectQueryCache(repository: Repository, queryClient: QueryClient): () => void {
  return repository.addCommitListener(({ data }) =>
    queryClient.setQueryData(STORED_DATA_QUERY_KEY, data),
  );
}

export function useStoredDataQuery(): UseQueryResult<StoredData> {
  const { repository } = useActionContext();
  return useQuery({
    queryKey: STORED_DATA_QUERY_KEY,
    queryFn: repository.getData,
    // The repository already keeps the identity of unchanged items.
    structuralSharing: false,
    retryOnMount: false,
  });
}

/** For components that render only after the data has loaded. */
export function useStoredData(): StoredData {
  const { data } = useStoredDataQuery();
  if (!data) throw new Error('useStoredData was called before the stored data loaded');
  return data;
}

export function useReturnItem(itemId: string): ReturnItem | undefined {
  return useStoredData().items.find((item) => item.id === itemId);
}
