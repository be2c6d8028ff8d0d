import Screen from '../components/common/Screen';

export default function TodayScreen() {
  return <Screen title="Today" type="tab" />;
}
