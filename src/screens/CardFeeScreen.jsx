import Screen from '../components/common/Screen';

export default function CardFeeScreen() {
  return <Screen title="CardFee" />;
}
