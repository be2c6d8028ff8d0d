import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useCart} from '../../context/CartContext';
import {useFormatter} from '../../context/FormatterContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {
  buildSaleDraft,
  calculateCartTotals,
  findStockShortages,
  refreshLines,
} from '../../domain/cart';
import {countItems} from '../../domain/sale';
import {useCartState} from '../../hooks/useCartState';
import {useCheckOut} from '../../hooks/useCheckOut';
import {useShowError} from '../../hooks/useErrorMessage';
import {ROUTES} from '../../navigation/routes';
import {ANIMATION_DURATION_MS} from '../../theme/tokens';
import Button from '../common/Button';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import {METHOD_ICONS, summarizeLines} from '../sales/saleLabels';
import {describeShortages} from './describeShortages';

const QUICK_METHODS = ['cash', 'card'];
const MIN_WIDTH_FOR_ICONS = 360;
const ENTRANCE_OFFSET = 16;

function useEntranceStyle() {
  // With reduced motion withTiming ends at once, but only after the initial value has been drawn.
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRANCE_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
  }, [offset]);
  return useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
}

function OpenCartBar({cart, productsById}) {
  const {t} = useTranslation('selling');
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const {showSnackbar} = useSnackbar();
  const {clearCart, restoreCart} = useCart();
  const checkOut = useCheckOut();
  const showError = useShowError();
  const entranceStyle = useEntranceStyle();

  const {totalMinor, discountMinor} = calculateCartTotals(cart);
  const shortages = findStockShortages(cart.lines, productsById);
  const linesSummary = summarizeLines(cart.lines, t);

  function handleClear() {
    const clearedCart = clearCart();
    showSnackbar({
      message: t('cart.cleared'),
      action: {
        label: t('common:undo'),
        onPress: () => restoreCart(clearedCart),
      },
    });
  }

  return (
    <Animated.View
      role="region"
      aria-label={t('cart.label')}
      style={[styles.bar, {backgroundColor: colors.bar}, entranceStyle]}>
      {shortages.length > 0 && (
        <View role="alert" style={styles.warning}>
          <Icon name="alert-outline" size={16} color="onBarWarning" />
          <Text
            variant="captionMedium"
            color="onBarWarning"
            numberOfLines={2}
            style={styles.fill}>
            {describeShortages(shortages, t)}
          </Text>
        </View>
      )}
      <View style={styles.summary}>
        <Text variant="bodyStrong" color="onBar">
          {t('cart.itemCount', {count: countItems(cart.lines)})}
        </Text>
        <Text
          variant="caption"
          color="onBarSecondary"
          numberOfLines={1}
          style={styles.fill}>
          {discountMinor > 0
            ? t('cart.discounted', {
                amount: formatAmount(discountMinor),
                linesSummary,
              })
            : linesSummary}
        </Text>
        <IconButton
          icon="close"
          color="onBar"
          label={t('cart.clear')}
          onPress={handleClear}
        />
      </View>
      <View style={styles.buttons}>
        {QUICK_METHODS.map(method => (
          <Button
            key={method}
            variant="onBar"
            icon={
              width / fontScale >= MIN_WIDTH_FOR_ICONS
                ? METHOD_ICONS[method]
                : undefined
            }
            label={t(`common:methods.${method}`)}
            onPress={() =>
              checkOut(buildSaleDraft(cart, method)).catch(showError)
            }
          />
        ))}
        <Button
          label={t('cart.charge', {
            amount: formatAmount(Math.max(totalMinor, 0)),
          })}
          style={styles.charge}
          onPress={() => navigation.navigate(ROUTES.payment)}
        />
      </View>
    </Animated.View>
  );
}

/** Stays while a sale is being written, so that the second tap of a double tap cannot reach a tile. */
export default function CartBar({productsById}) {
  const cart = useCartState(state =>
    state.lines.length > 0 ? state : state.savingCart,
  );
  return (
    cart && (
      <OpenCartBar
        cart={{...cart, lines: refreshLines(cart.lines, productsById)}}
        productsById={productsById}
      />
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: 10,
    paddingBottom: 10,
    borderRadius: 20,
    boxShadow: '0 4px 16px rgba(20, 21, 30, 0.3)',
  },
  warning: {
    paddingTop: 10,
    paddingHorizontal: 6,
    marginBottom: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  summary: {
    paddingLeft: 6,
    marginRight: -4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  fill: {flex: 1},
  buttons: {flexDirection: 'row', gap: 8},
  charge: {flex: 1, paddingHorizontal: 6},
});
