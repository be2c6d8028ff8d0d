import Screen from '../components/common/Screen';

export default function StockCountScreen() {
  return <Screen title="StockCount" />;
}
