import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {filterBySearch} from '../../domain/text';
import {SCREEN_MARGIN} from '../../theme/tokens';
import Icon from './Icon';
import ListRow from './ListRow';
import NoMatchState from './NoMatchState';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function SearchableOptions({options, renderOption}) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        label={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <BottomSheetFlatList
        data={filterBySearch(
          options,
          searchText,
          option => `${option.label} ${option.subtitle ?? ''}`,
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchState searchText={searchText} />}
        style={styles.options}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}

/**
 * Picks one option, and closes. A long list gets a search field.
 *
 * @param {{title: string, value?: unknown, onSelect: (value: unknown) => void, onClose: () => void,
 *   options: Array<{value: unknown, label: string, subtitle?: string, left?: import('react').ReactNode}>}} props
 */
export default function SelectSheet({
  title,
  options,
  value,
  onSelect,
  onClose,
}) {
  const isLong = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        left={option.left}
        title={option.label}
        subtitle={option.subtitle}
        right={isSelected && <Icon name="check" color="link" />}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet title={title} isTall={isLong} onClose={onClose}>
      {isLong ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View style={styles.options}>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {marginHorizontal: -SCREEN_MARGIN},
  listContent: {paddingBottom: 48},
});
