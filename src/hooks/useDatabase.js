import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

/**
 * Reads from SQLite, and again after every commit. A screen in the background waits until it is
 * focused, so a sale reloads only what is visible.
 *
 * @param {unknown[]} queryKey
 * @param {(connection: import('../database/connection').Connection) => Promise<unknown>} query
 *   Must not resolve to undefined.
 */
export function useDatabaseQuery(queryKey, query, options) {
  const {database} = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => database.read(query),
    enabled: isFocused,
    ...options,
  });
}

function flattenPages({pages}) {
  return pages.flat();
}

/**
 * A list read in pages. `data` is the rows of all loaded pages, and `loadMore` suits `onEndReached`.
 *
 * @param {(connection: object, page: {after: object|null, limit: number}) => Promise<object[]>} listPage
 *   `after` is the last row of the previous page.
 */
export function usePagedDatabaseQuery(queryKey, listPage, limit = 50) {
  const {database} = useServices();
  const isFocused = useIsFocused();
  const {data, isError, refetch, hasNextPage, fetchNextPage} = useInfiniteQuery(
    {
      queryKey,
      queryFn: ({pageParam}) =>
        database.read(listPage, {after: pageParam, limit}),
      initialPageParam: null,
      getNextPageParam: rows => (rows.length === limit ? rows.at(-1) : null),
      select: flattenPages,
      enabled: isFocused,
    },
  );

  function loadMore() {
    if (hasNextPage) {
      fetchNextPage({cancelRefetch: false});
    }
  }

  return {data, isError, refetch, loadMore};
}

/** Runs `query(connection, input)` as one transaction. */
export function useDatabaseMutation(query) {
  const {database} = useServices();
  return useMutation({mutationFn: input => database.write(query, input)});
}
