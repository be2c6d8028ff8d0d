import Screen from '../components/common/Screen';

export default function ReportsScreen() {
  return <Screen title="Reports" type="tab" />;
}
