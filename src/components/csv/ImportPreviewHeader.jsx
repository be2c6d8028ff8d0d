import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowCard from '../common/RowCard';
import SegmentedControl from '../common/SegmentedControl';

const TABS = ['products', 'skipped', 'columns'];

/** `preview` is undefined while it is calculated, and until the required columns are chosen. */
export default function ImportPreviewHeader({
  fileName,
  preview,
  needsColumns,
  tab,
  onTabChange,
  onPickFile,
}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import'});
  const {currency, formatInteger} = useFormatter();
  const foreignCurrency = preview?.foreignCurrency;
  const problemCount = preview?.problemCount ?? 0;

  return (
    <View style={styles.header}>
      {foreignCurrency && (
        <Notice
          icon="cash-multiple"
          tone="negative"
          message={t('currency.notice', {foreignCurrency, currency})}
        />
      )}
      <RowCard>
        <ListRow
          left={<IconTile icon="file-delimited-outline" />}
          title={fileName}
          subtitle={
            preview &&
            t('counts', {
              addedCount: formatInteger(preview.candidates.length),
              skippedCount: formatInteger(preview.skippedRows.length),
            })
          }
          right={
            <Button
              isCompact
              variant="text"
              label={t('change')}
              aria-label={t('changeFile')}
              style={styles.changeButton}
              onPress={onPickFile}
            />
          }
        />
      </RowCard>
      {needsColumns ? (
        <Notice icon="table-column" message={t('needsColumns')} />
      ) : (
        <SegmentedControl
          label={t('tabs.label')}
          options={TABS.map(value => ({value, label: t(`tabs.${value}`)}))}
          value={tab}
          onChange={onTabChange}
        />
      )}
      {problemCount > 0 && tab === 'products' && (
        <Notice
          icon="alert-outline"
          message={t('problems', {
            count: problemCount,
            formattedCount: formatInteger(problemCount),
          })}
          action={{label: t('seeWhy'), onPress: () => onTabChange('skipped')}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
  changeButton: {paddingHorizontal: 0},
});
