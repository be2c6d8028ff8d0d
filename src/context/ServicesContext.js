import {createRequiredContext} from './createRequiredContext';

/** The platform services that the entry point passes to App. See docs/architecture.md. */
export const [ServicesContext, useServices] =
  createRequiredContext('ServicesContext');
