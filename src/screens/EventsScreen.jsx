import Screen from '../components/common/Screen';

export default function EventsScreen() {
  return <Screen title="Events" type="tab" />;
}
