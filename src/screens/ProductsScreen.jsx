import Screen from '../components/common/Screen';

export default function ProductsScreen() {
  return <Screen title="Products" type="tab" />;
}
