import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {SessionContext} from '../../context/SessionContext';
import {WriteSource} from '../../database/createDatabase';
import {getDefaultCurrency} from '../../domain/currencies';
import {
  getUserSettings,
  initializeUserSettings,
} from '../../queries/userSettings';
import {AccountStatus} from '../../services/account/AccountStatus';
import {createCloudServices} from '../../services/createCloudServices';
import LoadingState from '../common/LoadingState';
import StartupError from './StartupError';

async function ensureUserSettings({database, deviceLocale}) {
  if (!(await database.read(getUserSettings))) {
    await database.writeAs(
      WriteSource.DEVICE,
      initializeUserSettings,
      getDefaultCurrency(deviceLocale),
    );
  }
}

function useForegroundSync(sync) {
  useEffect(() => {
    // iOS is only 'inactive' behind a system sheet, and the socket can stay open then.
    const handleChange = appState =>
      sync.setForeground(appState !== 'background');
    handleChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [sync]);
}

/**
 * Opens the database and runs the account and sync services. An erase mounts the children again,
 * which drops their query cache, navigation state, snackbar and cart.
 */
export default function SessionProvider({children}) {
  const services = useServices();
  const [session] = useState(() => createCloudServices(services));
  const {account, sync} = session;
  const {status, eraseCount} = useSyncExternalStore(
    account.subscribe,
    account.getState,
  );
  const [attempt, setAttempt] = useState({hasFailed: false});

  useForegroundSync(sync);
  useEffect(() => {
    if (attempt.hasFailed) {
      return undefined;
    }
    const startup = ensureUserSettings(services)
      .then(() => account.start())
      .catch(() => {
        // After a keychain failure the account has loaded without a token, and selling goes on.
        if (account.getState().status === AccountStatus.LOADING) {
          setAttempt({hasFailed: true});
        }
      });
    // `stop` rejects only after it has stopped, if the database is unreadable.
    return () => {
      startup.then(() => account.stop()).catch(() => {});
    };
  }, [account, services, attempt]);

  if (attempt.hasFailed) {
    return <StartupError onRetry={() => setAttempt({hasFailed: false})} />;
  }
  if (status === AccountStatus.LOADING) {
    return <LoadingState />;
  }
  return (
    <SessionContext key={eraseCount} value={session}>
      {children}
    </SessionContext>
  );
}
