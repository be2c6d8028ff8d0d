import Screen from '../components/common/Screen';

export default function EventDetailScreen() {
  return <Screen title="EventDetail" />;
}
