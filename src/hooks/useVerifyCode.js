import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/ConfirmContext';
import {useSession} from '../context/SessionContext';
import {Outcome} from '../services/account/Outcome';

/**
 * Returns a function that verifies a code, then asks the vendor about any conflict between the
 * account and the phone's records. It resolves to the last result, or null if the vendor cancelled.
 */
export function useVerifyCode(email) {
  const {t} = useTranslation('account');
  const {account} = useSession();
  const confirm = useConfirm();

  async function cancelSignIn() {
    await account.cancelSignIn();
    return null;
  }

  async function confirmErase(unsyncedCount, {title, message}) {
    const isConfirmed = await confirm({
      title,
      message,
      confirmLabel: t('eraseAndSignIn'),
      isDestructive: true,
      isFollowUp: true,
    });
    return isConfirmed ? account.eraseAndSignIn(unsyncedCount) : cancelSignIn();
  }

  function resolveOtherOwner({ownerEmail, unsyncedCount}) {
    return confirmErase(unsyncedCount, {
      title: t('otherOwner.title'),
      message: t('otherOwner.message', {
        email,
        ownerEmail,
        count: unsyncedCount,
      }),
    });
  }

  function resolveUnsyncedChanges({unsyncedCount}) {
    return confirmErase(unsyncedCount, {
      title: t('unsynced.title', {count: unsyncedCount}),
      message: t('unsynced.eraseMessage', {count: unsyncedCount}),
    });
  }

  async function resolveRecreatedAccount({unsyncedCount}) {
    const choice = await confirm({
      title: t('recreated.title'),
      message: t('recreated.message', {email}),
      choices: [
        {label: t('recreated.keep'), value: 'keep'},
        {label: t('recreated.erase'), value: 'erase', variant: 'danger'},
      ],
    });
    if (choice === 'erase') {
      return confirmErase(unsyncedCount, {
        title: t('erase.title'),
        message: t('erase.message'),
      });
    }
    return choice === 'keep' ? account.keepRecordsAndSignIn() : cancelSignIn();
  }

  async function resolveCurrencyMismatch({phoneCurrency, accountCurrency}) {
    await confirm({
      title: t('currencyMismatch.title'),
      message: t('currencyMismatch.message', {phoneCurrency, accountCurrency}),
      cancelLabel: null,
    });
    return cancelSignIn();
  }

  const resolvers = {
    [Outcome.OTHER_OWNER]: resolveOtherOwner,
    [Outcome.UNSYNCED_CHANGES]: resolveUnsyncedChanges,
    [Outcome.ACCOUNT_RECREATED]: resolveRecreatedAccount,
    [Outcome.CURRENCY_MISMATCH]: resolveCurrencyMismatch,
  };

  return async function verifyCode(code) {
    let result = await account.verifyCode(email, code);
    while (result && result.outcome in resolvers) {
      result = await resolvers[result.outcome](result);
    }
    return result;
  };
}
