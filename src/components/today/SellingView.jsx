import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCart} from '../../context/CartContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {isOnSale, listCategories, searchProducts} from '../../domain/product';
import {getTileColumnCount} from '../../domain/tileLayout';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {ROUTES} from '../../navigation/routes';
import {SCREEN_MARGIN} from '../../theme/tokens';
import CustomAmountSheet from '../cart/CustomAmountSheet';
import EmptyState from '../common/EmptyState';
import NoMatchState from '../common/NoMatchState';
import RecentSales from './RecentSales';
import TileFilters from './TileFilters';
import TileGrid, {GRID_PADDING} from './TileGrid';

function NoActiveProductsState() {
  const {t} = useTranslation('selling', {keyPrefix: 'today.noActive'});
  const navigation = useNavigation();
  return (
    <EmptyState
      isInline
      icon="tag-off-outline"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        variant: 'tonal',
        onPress: () => navigation.navigate(ROUTES.products),
      }}
    />
  );
}

/** The tiles with their filters. On a short window `header` scrolls with them, to leave room. */
export default function SellingView({header, products, recentSales}) {
  const {width, fontScale} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const cart = useCart();
  const {dismissSnackbar} = useSnackbar();
  const [searchText, setSearchText] = useState(null);
  const [chosenCategory, setChosenCategory] = useState(null);
  const [isAmountSheetOpen, setIsAmountSheetOpen] = useState(false);

  const productsOnSale = useMemo(() => products.filter(isOnSale), [products]);
  const categories = useMemo(
    () => listCategories(productsOnSale),
    [productsOnSale],
  );
  const category = categories.includes(chosenCategory) ? chosenCategory : null;
  const isSearching = searchText !== null;
  const visibleProducts = useMemo(
    () =>
      isSearching
        ? searchProducts(productsOnSale, searchText)
        : productsOnSale.filter(
            product => category === null || product.category === category,
          ),
    [productsOnSale, isSearching, searchText, category],
  );

  const closeSearch = useCallback(() => setSearchText(null), []);
  useAndroidBack(closeSearch, useIsFocused() && isSearching);

  // The next customer starts from all the tiles.
  useEffect(
    () =>
      cart.subscribe(() => {
        if (cart.getState().savingCart) {
          closeSearch();
        }
      }),
    [cart, closeSearch],
  );

  function handleAddAmount() {
    dismissSnackbar();
    setIsAmountSheetOpen(true);
  }

  return (
    <>
      {!isShortWindow && header}
      <TileGrid
        products={visibleProducts}
        columnCount={getTileColumnCount(
          productsOnSale,
          width - 2 * GRID_PADDING,
          fontScale,
        )}
        emptyState={
          productsOnSale.length > 0 ? (
            <NoMatchState searchText={searchText ?? ''} />
          ) : (
            <NoActiveProductsState />
          )
        }
        header={
          <>
            {isShortWindow && !isSearching && header}
            <View style={styles.controls}>
              {!isSearching && <RecentSales sales={recentSales} />}
              <TileFilters
                categories={categories}
                category={category}
                searchText={searchText}
                onSelectCategory={setChosenCategory}
                onSearch={setSearchText}
                onAddAmount={handleAddAmount}
              />
            </View>
          </>
        }
      />
      {isAmountSheetOpen && (
        <CustomAmountSheet
          onAdd={cart.addCartLine}
          onClose={() => setIsAmountSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    paddingBottom: 4,
    gap: 6,
  },
});
