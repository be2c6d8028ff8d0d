import {useMutation} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';

/** Changes the currency, after a sync if there is an account. The result is `{outcome}`. */
export function useChangeCurrency() {
  const {account} = useSession();
  return useMutation({
    mutationFn: currency => account.changeCurrency(currency),
  });
}
