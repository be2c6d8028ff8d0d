import Screen from '../components/common/Screen';

export default function SignInCodeScreen() {
  return <Screen title="SignInCode" />;
}
