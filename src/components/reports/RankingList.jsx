import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import Text from '../common/Text';

/** A whole ranking under a caption and an optional `control`. Other props go to CardList. */
export default function RankingList({items, caption, control, ...props}) {
  const {t} = useTranslation('reports');
  if (items.length === 0) {
    return (
      <EmptyState
        icon="podium"
        title={t('ranking.emptyTitle')}
        message={t('ranking.emptyMessage')}
      />
    );
  }
  return (
    <CardList
      items={items}
      ListHeaderComponent={
        <View style={styles.header}>
          {control}
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
});
