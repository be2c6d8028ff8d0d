import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import {ROUTES} from '../../navigation/routes';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Amount from '../common/Amount';
import ChipRow from '../common/ChipRow';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import {METHOD_ICONS} from '../sales/saleLabels';

/** Has the same height with no sales, so that the first sale does not move the tiles. */
export default function RecentSales({sales}) {
  const {t} = useTranslation('selling');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {formatAmount, formatSaleTime, formatShortDate} = useFormatter();
  const today = useCurrentDate();
  // An event's sales can be from an earlier day.
  const formatTimeOrDate = sale =>
    sale.day === today ? formatSaleTime(sale) : formatShortDate(sale.day);

  return (
    <ChipRow isScrollable>
      <Touchable
        aria-label={t('today.recentSales')}
        style={styles.link}
        onPress={() => navigation.navigate(ROUTES.sales)}>
        <Text variant="captionStrong" color="link">
          {t('today.recentSalesLink')}
        </Text>
      </Touchable>
      {sales.map(sale => (
        <Touchable
          key={sale.id}
          aria-label={t('today.recentSale', {
            amount: formatAmount(sale.totalMinor),
            method: t(`common:methods.${sale.method}`),
            time: formatTimeOrDate(sale),
          })}
          style={[
            styles.sale,
            {backgroundColor: colors.surface, borderColor: colors.divider},
          ]}
          onPress={() =>
            navigation.navigate(ROUTES.saleDetail, {saleId: sale.id})
          }>
          <Icon
            name={METHOD_ICONS[sale.method]}
            size={18}
            color="textSecondary"
          />
          <Amount amountMinor={sale.totalMinor} />
          <Text variant="caption" color="textSecondary">
            {formatTimeOrDate(sale)}
          </Text>
        </Touchable>
      ))}
      {sales.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('today.noSales')}
        </Text>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  link: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  sale: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
