import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/**
 * Renders `children(data)` once a query has data, and its loading or error state otherwise.
 * With `hasForm`, a failed reload keeps the children, so that typed input is not lost.
 */
export default function QueryState({query, hasForm = false, children}) {
  const hasData = query.data !== undefined;
  if (query.isError && !(hasForm && hasData)) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return hasData ? children(query.data) : <LoadingState />;
}
