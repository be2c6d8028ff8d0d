import {
  getUserSettings,
  isCurrencyLocked,
  setCardFee,
} from '../queries/userSettings';
import {useDatabaseMutation, useDatabaseQuery} from './useDatabase';

export function useUserSettings() {
  return useDatabaseQuery(['userSettings'], getUserSettings);
}

export function useIsCurrencyLocked() {
  return useDatabaseQuery(['isCurrencyLocked'], isCurrencyLocked);
}

export function useSetCardFee() {
  return useDatabaseMutation(setCardFee);
}
