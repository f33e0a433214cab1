// Renders a query's data, or its loading or error state while there is none.
// Cached data wins over an error, so that screens keep working offline.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  );
}
