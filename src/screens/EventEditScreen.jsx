import Screen from '../components/common/Screen';

export default function EventEditScreen() {
  return <Screen title="EventEdit" />;
}
