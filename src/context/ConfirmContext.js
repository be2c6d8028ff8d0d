import {createRequiredContext} from './createRequiredContext';

/**
 * `useConfirm()` returns a function that opens a dialog and resolves to true if the user confirms:
 * `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`. A `cancelLabel` of null
 * gives a notice with one button.
 */
export const [ConfirmContext, useConfirm] =
  createRequiredContext('ConfirmContext');
