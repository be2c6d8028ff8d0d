import {useTranslation} from 'react-i18next';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import SearchField from '../common/SearchField';
import {CUSTOM_LINE_ICON} from '../sales/saleLabels';

/** `searchText` is null while the search is closed, and `category` is null for all products. */
export default function TileFilters({
  categories,
  category,
  searchText,
  onSelectCategory,
  onSearch,
  onAddAmount,
}) {
  const {t} = useTranslation('selling', {keyPrefix: 'today'});

  if (searchText !== null) {
    return (
      <SearchField
        autoFocus
        selectTextOnFocus
        label={t('search')}
        value={searchText}
        onChangeText={onSearch}
        onClose={() => onSearch(null)}
      />
    );
  }
  return (
    <ChipRow isScrollable>
      <Chip
        icon="magnify"
        aria-label={t('search')}
        onPress={() => onSearch('')}
      />
      <Chip icon={CUSTOM_LINE_ICON} label={t('amount')} onPress={onAddAmount} />
      {categories.length > 0 &&
        [null, ...categories].map((option, index) => (
          <Chip
            key={index}
            label={option ?? t('allCategories')}
            isSelected={option === category}
            onPress={() => onSelectCategory(option)}
          />
        ))}
    </ChipRow>
  );
}
