import Screen from '../components/common/Screen';

export default function SaleDetailScreen() {
  return <Screen title="SaleDetail" />;
}
