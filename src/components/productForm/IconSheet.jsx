import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {filterBySearch} from '../../domain/text';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import NoMatchState from '../common/NoMatchState';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

const TILE_SIZE = 52;
const MIN_CELL_WIDTH = 57;

function useCellWidth() {
  const {width} = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  return Math.floor(gridWidth / Math.floor(gridWidth / MIN_CELL_WIDTH));
}

function IconGrid({value, onSelect}) {
  const {t} = useTranslation('products');
  const [searchText, setSearchText] = useState('');
  const cellWidth = useCellWidth();
  // The translations list the icons on offer, each with the words that find it.
  const icons = filterBySearch(
    Object.entries(t('icons', {returnObjects: true})),
    searchText,
    ([, keywords]) => keywords,
  );

  return (
    <>
      <SearchField
        label={t('iconPicker.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {value !== null && (
        <Button
          variant="text"
          isCompact
          label={t('iconPicker.remove')}
          onPress={() => onSelect(null)}
        />
      )}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {icons.length === 0 && <NoMatchState searchText={searchText} />}
        <View style={styles.grid}>
          {icons.map(([iconName, keywords]) => (
            <Touchable
              key={iconName}
              role="radio"
              aria-label={keywords}
              aria-checked={iconName === value}
              style={[styles.cell, {width: cellWidth}]}
              onPress={() => onSelect(iconName)}>
              <IconTile
                icon={iconName}
                size={TILE_SIZE}
                tone={iconName === value ? 'inverse' : 'neutral'}
              />
            </Touchable>
          ))}
        </View>
      </BottomSheetScrollView>
    </>
  );
}

/** Picks a product's icon name, or null for its initials, and closes. */
export default function IconSheet({value, subtitle, onSelect, onClose}) {
  const {t} = useTranslation('products');

  function handleSelect(iconName) {
    onClose();
    onSelect(iconName);
  }

  return (
    <Sheet
      title={t('iconPicker.title')}
      subtitle={subtitle}
      isTall
      onClose={onClose}>
      <IconGrid value={value} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingBottom: 48},
  cell: {alignItems: 'center', paddingVertical: 4},
});
