import Screen from '../components/common/Screen';

export default function ProductImportScreen() {
  return <Screen title="ProductImport" />;
}
