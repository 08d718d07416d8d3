import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { fetchProduct } from '@/features/productPage/fetchProduct';
import { useServices } from '@/services/ServicesContext';

import { getLinkDetails, type LinkDetails, type SubmittedLink } from './draft';

export type ReadStatus = 'idle' | 'reading' | 'complete' | 'partial' | 'failed';

export interface ProductLinkState {
  link: SubmittedLink | null;
  details: LinkDetails | null;
  status: ReadStatus;
  submitLink(link: SubmittedLink): void;
  retry(): void;
}

/** Reads the submitted link. The query key drops the response to an earlier link. */
export function useProductLink(): ProductLinkState {
  const services = useServices();
  const [link, submitLink] = useState<SubmittedLink | null>(null);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['fetchProduct', link?.url],
    queryFn: link ? ({ signal }) => fetchProduct(services, link.url, signal) : skipToken,
    gcTime: 0,
  });

  const details = useMemo(() => {
    if (!link) return null;
    const result = isFetching ? undefined : (data ?? { product: null, finalUrl: link.url });
    return getLinkDetails(link, result, services.storePresets);
  }, [link, data, isFetching, services.storePresets]);

  function getStatus(): ReadStatus {
    if (!link) return 'idle';
    if (isFetching) return 'reading';
    if (!data?.product) return 'failed';
    return details?.title === null || details?.price === null ? 'partial' : 'complete';
  }

  return { link, details, status: getStatus(), submitLink, retry: () => void refetch() };
}
