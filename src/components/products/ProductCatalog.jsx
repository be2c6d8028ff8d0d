import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {groupProductsByFilter, searchProducts} from '../../domain/product';
import {SCREEN_MARGIN} from '../../theme/tokens';
import Badge from '../common/Badge';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import EmptyState from '../common/EmptyState';
import NoMatchState from '../common/NoMatchState';
import SearchField from '../common/SearchField';
import ProductList from './ProductList';

const EMPTY_ICONS = {
  all: 'tag-outline',
  restock: 'check-circle-outline',
  archived: 'archive-outline',
};

/** The search field, the filters and the list. Other props go to ProductList. */
export default function ProductCatalog({products, ...props}) {
  const {t} = useTranslation('products');
  const {formatInteger} = useFormatter();
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const groups = useMemo(() => groupProductsByFilter(products), [products]);
  const matches = useMemo(
    () => searchProducts(groups[filter], deferredSearchText),
    [groups, filter, deferredSearchText],
  );

  function renderNoMatch() {
    const isHiddenByFilter =
      searchProducts(groups.all, deferredSearchText).length > 0;
    const filterProps = isHiddenByFilter && {
      message: t('hiddenByFilter', {filter: t(`filters.${filter}`)}),
      action: {
        label: t('showAllMatches'),
        variant: 'tonal',
        onPress: () => setFilter('all'),
      },
    };
    return <NoMatchState searchText={deferredSearchText} {...filterProps} />;
  }

  function renderResults() {
    if (groups[filter].length === 0) {
      return (
        <EmptyState
          isInline
          icon={EMPTY_ICONS[filter]}
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
        />
      );
    }
    if (matches.length === 0) {
      return renderNoMatch();
    }
    // The key returns the list to its top when other rows replace the current ones.
    return (
      <ProductList
        key={`${filter}:${deferredSearchText}`}
        products={matches}
        filter={filter}
        {...props}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow isScrollable>
          {Object.entries(groups).map(([name, group]) => (
            <Chip
              key={name}
              label={t(`filters.${name}`, {
                productCount: formatInteger(group.length),
              })}
              isSelected={name === filter}
              onPress={() => setFilter(name)}>
              {name === 'restock' && group.length > 0 && (
                <Badge tone="negative" label={formatInteger(group.length)} />
              )}
            </Chip>
          ))}
        </ChipRow>
      </View>
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8, gap: 8},
});
