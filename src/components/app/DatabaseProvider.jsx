import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormatterContext} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {WriteSource} from '../../database/createDatabase';
import {getDefaultCurrency} from '../../domain/currencies';
import {createFormatter} from '../../domain/formatter';
import {createQueryClient} from '../../hooks/createQueryClient';
import {
  getUserSettings,
  initializeUserSettings,
} from '../../queries/userSettings';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';

async function loadCurrency(database, deviceLocale) {
  if (!(await database.read(getUserSettings))) {
    await database.writeAs(
      WriteSource.DEVICE,
      initializeUserSettings,
      getDefaultCurrency(deviceLocale),
    );
  }
  return (await database.read(getUserSettings)).currency;
}

function FormatterProvider({children}) {
  const {t} = useTranslation();
  const {database, deviceLocale} = useServices();
  const {
    data: currency,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['currency'],
    queryFn: () => loadCurrency(database, deviceLocale),
  });
  const formatter = useMemo(
    () => currency && createFormatter({...deviceLocale, currency}),
    [deviceLocale, currency],
  );

  if (formatter) {
    return <FormatterContext value={formatter}>{children}</FormatterContext>;
  }
  return isError ? (
    <ErrorState
      title={t('startupError.title')}
      message={t('startupError.message')}
      onRetry={refetch}
    />
  ) : (
    <LoadingState />
  );
}

/** Opens the database, reloads queries after each commit, and provides the formatter. */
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
