import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/ConfirmContext';
import {useSession} from '../context/SessionContext';
import {useSnackbar} from '../context/SnackbarContext';
import {ROUTES} from '../navigation/routes';
import {AccountStatus} from '../services/account/AccountStatus';
import {Outcome} from '../services/account/Outcome';
import {useShowError} from './useErrorMessage';
import {useOutcomeMessage} from './useOutcomeMessage';

/**
 * Sign-out, account deletion and erase, each with its questions. `pendingAction` is the name of
 * the one that is running, or null.
 */
export function useAccountActions() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const {account} = useSession();
  const confirm = useConfirm();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const getOutcomeMessage = useOutcomeMessage();
  const [pendingAction, setPendingAction] = useState(null);

  /** Resolves to null after a storage failure, which it shows. */
  async function runAction(name, ...args) {
    setPendingAction(name);
    try {
      return await account[name](...args);
    } catch (error) {
      showError(error);
      return null;
    } finally {
      setPendingAction(null);
    }
  }

  function confirmStep(key, options) {
    return confirm({
      title: t(`${key}.title`),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
      isDestructive: true,
      ...options,
    });
  }

  function confirmLoss(count) {
    return confirm({
      title: t('unsynced.title', {count}),
      message: t('unsynced.signOutMessage', {count}),
      confirmLabel: t('unsynced.signOut'),
      isFollowUp: true,
      cancelLabel: t('unsynced.cancel', {count}),
      isDestructive: true,
    });
  }

  function isExpired() {
    return account.getState().status === AccountStatus.EXPIRED;
  }

  /** Resolves to the consent that lets a refused sign-out proceed, or to false. */
  async function requestConsent({outcome, unsyncedCount}) {
    if (outcome === Outcome.SESSION_EXPIRED) {
      const isConfirmed = await confirmStep('expiredSignOut', {
        isFollowUp: true,
      });
      return isConfirmed && {allowsExpiredSession: true};
    }
    const isConfirmed =
      outcome === Outcome.UNSYNCED_CHANGES &&
      (await confirmLoss(unsyncedCount));
    return isConfirmed && {confirmedCount: unsyncedCount};
  }

  async function attemptSignOut(consent) {
    const result = await runAction('signOut', consent);
    if (result) {
      await resumeSignOut(result, consent);
    }
  }

  async function resumeSignOut(result, consent) {
    const addedConsent = await requestConsent(result);
    if (addedConsent) {
      await attemptSignOut({...consent, ...addedConsent});
    }
  }

  async function signOut() {
    if (isExpired()) {
      await resumeSignOut({outcome: Outcome.SESSION_EXPIRED}, {});
    } else if (await confirmStep('signOut', {isDestructive: false})) {
      await attemptSignOut({});
    }
  }

  function chooseDeletionOptions() {
    return confirm({
      title: t('deleteChoice.title'),
      message: t('deleteChoice.message'),
      isFollowUp: true,
      choices: [
        {label: t('deleteChoice.keep'), value: {keepRecords: true}},
        {
          label: t('deleteChoice.erase'),
          value: {keepRecords: false},
          variant: 'danger',
        },
      ],
    });
  }

  async function showDeletionFailure(result) {
    const dialog = {
      title: t('deleteFailed'),
      message: getOutcomeMessage(result),
    };
    if (result.outcome !== Outcome.SESSION_EXPIRED) {
      await confirm({...dialog, cancelLabel: null});
    } else if (await confirm({...dialog, confirmLabel: t('settings:signIn')})) {
      navigation.navigate(ROUTES.signIn);
    }
  }

  async function deleteAccount() {
    if (isExpired()) {
      await showDeletionFailure({outcome: Outcome.SESSION_EXPIRED});
      return;
    }
    const options =
      (await confirmStep('deleteAccount')) && (await chooseDeletionOptions());
    const result = options && (await runAction('deleteAccount', options));
    if (!result) {
      return;
    }
    if (result.outcome !== Outcome.DONE) {
      await showDeletionFailure(result);
    } else if (options.keepRecords) {
      showSnackbar({message: t('deleted')});
    }
  }

  async function eraseData() {
    if (await confirmStep('erase')) {
      await runAction('eraseData');
    }
  }

  return {pendingAction, signOut, deleteAccount, eraseData};
}
