import Screen from '../components/common/Screen';

export default function PaymentScreen() {
  return <Screen title="Payment" />;
}
