import Screen from '../components/common/Screen';

export default function CurrencyScreen() {
  return <Screen title="Currency" />;
}
