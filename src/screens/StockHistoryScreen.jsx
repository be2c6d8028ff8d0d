import Screen from '../components/common/Screen';

export default function StockHistoryScreen() {
  return <Screen title="StockHistory" />;
}
