import Screen from '../components/common/Screen';

export default function EventEndScreen() {
  return <Screen title="EventEnd" />;
}
