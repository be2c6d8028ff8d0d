import Screen from '../components/common/Screen';

export default function SaleEditScreen() {
  return <Screen title="SaleEdit" />;
}
