import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCart} from '../../context/CartContext';
import {useServices} from '../../context/ServicesContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {createProductLine, getLineQuantity} from '../../domain/cart';
import {useShowError} from '../../hooks/useErrorMessage';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';
import QuantitySheet from '../cart/QuantitySheet';
import ProductTile, {TILE_MARGIN} from './ProductTile';

export const GRID_PADDING = SCREEN_MARGIN - TILE_MARGIN;

// Clears the cart bar with its warning. It is constant so that opening the cart renders no tile.
const CART_BAR_CLEARANCE = 164;
const PHONE_PICTURE_HEIGHT = 60;
const TABLET_PICTURE_HEIGHT = 104;
const KEEP_POSITION = {disabled: true};

/** `header` and `emptyState` scroll with the tiles. `header` spans the full width. */
export default function TileGrid({products, columnCount, header, emptyState}) {
  const {width, fontScale} = useWindowDimensions();
  const {haptics} = useServices();
  const {dismissSnackbar} = useSnackbar();
  const showError = useShowError();
  const cart = useCart();
  const [editedLine, setEditedLine] = useState(null);
  const tileWidth = (width - 2 * GRID_PADDING) / columnCount - 2 * TILE_MARGIN;
  const pictureHeight =
    width > MAX_CONTENT_WIDTH ? TABLET_PICTURE_HEIGHT : PHONE_PICTURE_HEIGHT;

  const handleAdd = useCallback(
    product => {
      // The keyboard of the search would cover the cart bar.
      Keyboard.dismiss();
      dismissSnackbar();
      try {
        cart.addCartLine(createProductLine(product));
        haptics.playTick();
      } catch (error) {
        showError(error);
      }
    },
    [cart, dismissSnackbar, haptics, showError],
  );

  const handleEditQuantity = useCallback(
    product => {
      dismissSnackbar();
      haptics.playTick();
      setEditedLine(
        createProductLine(
          product,
          getLineQuantity(cart.getState().lines, product.id) || 1,
        ),
      );
    },
    [cart, dismissSnackbar, haptics],
  );

  return (
    <>
      <FlashList
        key={columnCount}
        data={products}
        numColumns={columnCount}
        keyExtractor={product => product.id}
        renderItem={({item}) => (
          <ProductTile
            product={item}
            pictureHeight={pictureHeight}
            textWidth={tileWidth / fontScale}
            onAdd={handleAdd}
            onEditQuantity={handleEditQuantity}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_POSITION}
        contentContainerStyle={styles.content}
      />
      {editedLine && (
        <QuantitySheet
          line={editedLine}
          onSubmit={qty => cart.setCartLineQuantity(editedLine, qty)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GRID_PADDING, paddingBottom: CART_BAR_CLEARANCE},
  header: {marginHorizontal: -GRID_PADDING},
});
