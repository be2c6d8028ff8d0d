import Screen from '../components/common/Screen';

export default function ExpenseEditScreen() {
  return <Screen title="ExpenseEdit" />;
}
