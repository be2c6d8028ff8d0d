import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ExpenseForm from '../components/expenses/ExpenseForm';
import {
  formatExpenseValues,
  parseExpenseValues,
} from '../components/expenses/expenseValues';
import {useConfirm} from '../context/ConfirmContext';
import {useFormatter} from '../context/FormatterContext';
import {useSnackbar} from '../context/SnackbarContext';
import {getChangedFields} from '../domain/changedFields';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {useShowError} from '../hooks/useErrorMessage';
import {
  useDeleteExpense,
  useExpenseSnapshot,
  useSaveExpense,
} from '../hooks/useExpenses';

export default function ExpenseEditScreen({navigation, route}) {
  const {t} = useTranslation('expenses');
  const today = useCurrentDate();
  const {expenseId, eventId, category, date = today} = route.params ?? {};
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showError = useShowError();
  const {showSnackbar} = useSnackbar();
  const query = useExpenseSnapshot(expenseId);
  const saveExpense = useSaveExpense();
  const deleteExpense = useDeleteExpense();
  const isDeleted = deleteExpense.isSuccess;

  // An effect, so that the form has turned off its discard question first.
  useEffect(() => {
    if (isDeleted) {
      showSnackbar({message: t('delete.done')});
      navigation.goBack();
    }
  }, [isDeleted, navigation, showSnackbar, t]);

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message', {
        category: t(`categories.${query.data.category}`),
        amount: formatter.formatAmount(query.data.amountMinor),
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteExpense.mutate(expenseId, {onError: showError});
    }
  }

  async function handleSubmit(values) {
    const fields = parseExpenseValues(values, formatter);
    await saveExpense.mutateAsync(
      expenseId
        ? {id: expenseId, ...getChangedFields(query.data, fields)}
        : fields,
    );
    return fields;
  }

  function handleSaved({amountMinor}) {
    showSnackbar({message: t(amountMinor > 0 ? 'form.saved' : 'delete.done')});
    navigation.goBack();
  }

  return (
    <Screen
      type="close"
      title={t(expenseId ? 'edit' : 'new')}
      actions={[
        query.data && {
          icon: 'trash-can-outline',
          label: t('delete.action'),
          onPress: handleDelete,
        },
      ]}>
      <QueryState hasForm query={query}>
        {expense =>
          expenseId && !expense ? (
            <EmptyState
              icon="receipt-text-remove-outline"
              title={t('deleted.title')}
              message={t('deleted.message')}
              action={{
                label: t('deleted.action'),
                variant: 'tonal',
                onPress: () => navigation.goBack(),
              }}
            />
          ) : (
            <ExpenseForm
              key={expenseId}
              confirmsDiscard={!isDeleted}
              initialValues={formatExpenseValues(
                expense ?? {eventId, category, date},
                formatter,
              )}
              onOpenBoothFee={id => navigation.setParams({expenseId: id})}
              onSubmit={handleSubmit}
              onSaved={handleSaved}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
