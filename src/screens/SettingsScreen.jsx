import Screen from '../components/common/Screen';

export default function SettingsScreen() {
  return <Screen title="Settings" type="tab" />;
}
