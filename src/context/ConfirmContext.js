import {createRequiredContext} from './createRequiredContext';

/**
 * `useConfirm()` returns a function that opens a dialog and resolves to true if the user confirms:
 * `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`. A `cancelLabel` of null
 * gives a notice with one button. With `choices: [{label, variant, value}]` in place of the confirm
 * button, it resolves to the chosen `value`, or false. Set `isFollowUp` on a dialog that replaces
 * another: its choices wait a moment, so that a double tap cannot answer both.
 */
export const [ConfirmContext, useConfirm] =
  createRequiredContext('ConfirmContext');
