import {useTranslation} from 'react-i18next';

const MS_PER_MINUTE = 60_000;

/** Returns a function that explains a failed account action's result in the vendor's words. */
export function useOutcomeMessage() {
  const {t} = useTranslation('account', {keyPrefix: 'outcomes'});
  return ({outcome, retryAfterMs}) =>
    t(outcome, {count: Math.ceil((retryAfterMs || 1) / MS_PER_MINUTE)});
}
