import Screen from '../components/common/Screen';

export default function ExportScreen() {
  return <Screen title="Export" />;
}
