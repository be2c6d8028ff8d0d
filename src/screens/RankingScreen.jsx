import Screen from '../components/common/Screen';

export default function RankingScreen() {
  return <Screen title="Ranking" />;
}
