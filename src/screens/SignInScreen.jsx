import Screen from '../components/common/Screen';

export default function SignInScreen() {
  return <Screen title="SignIn" />;
}
