import {QueryClient} from '@tanstack/react-query';

/** React Query configured for a local database that announces its own changes. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode would pause SQLite reads while the phone is offline.
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A form must never start from the cached copy of an earlier visit.
        gcTime: 0,
      },
      mutations: {networkMode: 'always', retry: false},
    },
  });
}
