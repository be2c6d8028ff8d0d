import Screen from '../components/common/Screen';

export default function SalesScreen() {
  return <Screen title="Sales" />;
}
