import Screen from '../components/common/Screen';

export default function DayDetailScreen() {
  return <Screen title="DayDetail" />;
}
