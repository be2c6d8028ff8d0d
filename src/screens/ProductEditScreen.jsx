import Screen from '../components/common/Screen';

export default function ProductEditScreen() {
  return <Screen title="ProductEdit" />;
}
