import {WriteSource} from '../../database/createDatabase';
import {normalizeEmail} from '../../domain/signIn';
import {markWelcomePassed} from '../../queries/account';
import {convertErrorToResult, Outcome} from './Outcome';

/**
 * The first screen's actions. They change no ownership and are not queued, so that "Use without
 * account" never waits for a request.
 *
 * @param {import('./createAccountService').AccountContext} context
 */
export function createWelcomeActions({api, database, store}) {
  async function skipWelcome() {
    await database.writeAs(WriteSource.DEVICE, markWelcomePassed);
    store.setState({hasPassedWelcome: true});
    return {outcome: Outcome.DONE};
  }

  async function requestCode(email) {
    try {
      await api.requestCode(normalizeEmail(email));
      return {outcome: Outcome.DONE};
    } catch (error) {
      return convertErrorToResult(error);
    }
  }

  return {skipWelcome, requestCode};
}
