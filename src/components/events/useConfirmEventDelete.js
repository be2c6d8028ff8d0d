import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/ConfirmContext';
import {useFormatter} from '../../context/FormatterContext';

/**
 * Returns `confirmDelete(event, expenses)`, which lists the expenses and resolves to true if the
 * user agrees. For an event with sales it says why not, and resolves to false.
 */
export function useConfirmEventDelete() {
  const {t} = useTranslation('events');
  const {formatAmount} = useFormatter();
  const confirm = useConfirm();

  function describeExpense({category, note, amountMinor}) {
    return t('delete.expense', {
      name: note ?? t(`expenses:categories.${category}`),
      amount: formatAmount(amountMinor),
    });
  }

  return async (event, expenses) => {
    if (event.totals.saleCount > 0) {
      await confirm({
        title: t('delete.blockedTitle'),
        message: t('errors:eventHasSales'),
        cancelLabel: null,
      });
      return false;
    }
    const warning =
      expenses.length > 0
        ? t('delete.withExpenses', {count: expenses.length})
        : t('delete.message');
    return confirm({
      title: t('delete.title', {name: event.name}),
      message: [warning, ...expenses.map(describeExpense)].join('\n'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
  };
}
