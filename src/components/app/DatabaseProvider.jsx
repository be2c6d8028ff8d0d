import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {FormatterContext} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {WriteSource} from '../../database/createDatabase';
import {createFormatter} from '../../domain/formatter';
import {createQueryClient} from '../../hooks/createQueryClient';
import {getUserSettings} from '../../queries/userSettings';
import {CACHED_CURRENCY_KEY} from '../../services/account/eraseDevice';
import LoadingState from '../common/LoadingState';
import StartupError from './StartupError';

function FormatterProvider({children}) {
  const {database, deviceLocale, settingsStore} = useServices();
  const {
    data: currency,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['currency'],
    queryFn: async () => (await database.read(getUserSettings)).currency,
  });
  const formatter = useMemo(
    () => currency && createFormatter({...deviceLocale, currency}),
    [deviceLocale, currency],
  );

  useEffect(() => {
    if (currency) {
      // SQLite holds the value that counts, so a failed copy loses nothing.
      settingsStore.setItem(CACHED_CURRENCY_KEY, currency).catch(() => {});
    }
  }, [settingsStore, currency]);

  if (formatter) {
    return <FormatterContext value={formatter}>{children}</FormatterContext>;
  }
  return isError ? <StartupError onRetry={refetch} /> : <LoadingState />;
}

/** Reloads queries after each commit, and provides the formatter. */
export default function DatabaseProvider({children}) {
  const {database} = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribe(source => {
        if (source !== WriteSource.DEVICE) {
          queryClient.invalidateQueries();
        }
      }),
    [database, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <FormatterProvider>{children}</FormatterProvider>
    </QueryClientProvider>
  );
}
