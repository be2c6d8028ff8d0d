import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {OVERLAY_CLEARANCE, SCREEN_MARGIN} from '../../theme/tokens';
import CardSegment from './CardSegment';

// By default FlashList holds the scroll position, which would hide a new first row.
const KEEP_POSITION = {disabled: true};

function buildEntries(items, getKey, getSection) {
  const sections = items.map(item => getSection?.(item));
  return items.flatMap((item, index) => {
    const section = sections[index];
    const isFirst = index === 0 || section !== sections[index - 1];
    const isLast =
      index === items.length - 1 || section !== sections[index + 1];
    const row = {type: 'row', key: getKey(item), item, index, isFirst, isLast};
    return isFirst && getSection
      ? [{type: 'section', key: `section:${section}`, section, item}, row]
      : [row];
  });
}

function getId(item) {
  return item.id;
}

/**
 * A virtualized list drawn as a card. With `getSection`, consecutive items with the same section
 * share a card under `renderSectionHeader(section, firstItem)`. Other props go to FlashList.
 */
export default function CardList({
  items,
  renderRow,
  getKey = getId,
  getSection,
  renderSectionHeader,
  ...props
}) {
  const entries = useMemo(
    () => buildEntries(items, getKey, getSection),
    [items, getKey, getSection],
  );

  function renderEntry({item: entry}) {
    return entry.type === 'section' ? (
      <View style={styles.sectionHeader}>
        {renderSectionHeader(entry.section, entry.item)}
      </View>
    ) : (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderRow(entry.item, entry.index)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_POSITION}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: OVERLAY_CLEARANCE},
  sectionHeader: {paddingTop: 12, paddingBottom: 10},
});
