import Screen from '../components/common/Screen';

export default function ExpensesScreen() {
  return <Screen title="Expenses" />;
}
