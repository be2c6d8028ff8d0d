import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Renders `children(data)` once a query has data, and its loading or error state otherwise. */
export default function QueryState({query, children}) {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
