import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {calculateProfit} from '../../domain/profit';
import {calculateCost} from '../../domain/sale';
import Amount, {getProfitColor} from '../common/Amount';
import Badge from '../common/Badge';
import FittedText from '../common/FittedText';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';
import ValueRow from '../common/ValueRow';
import LinePicture from './LinePicture';
import {getLineName} from './saleLabels';

export default function SaleDetails({sale}) {
  const {t} = useTranslation('selling');
  const {formatAmount, formatDate, formatSaleTime} = useFormatter();
  const costMinor = calculateCost(sale.lines);
  const {profitMinor} = calculateProfit({
    revenueMinor: sale.totalMinor,
    costMinor,
    cardFeeMinor: sale.cardFeeMinor,
  });
  const noEventLabel = t(
    sale.eventId ? 'detail.unknownEvent' : 'detail.dailyLog',
  );

  return (
    <>
      <View style={styles.heading}>
        <Text color="textSecondary" align="center">
          {t('detail.when', {
            date: formatDate(sale.day),
            time: formatSaleTime(sale),
          })}
        </Text>
        <FittedText variant="hero" align="center">
          {formatAmount(sale.totalMinor)}
        </FittedText>
        <Badge label={sale.event?.name ?? noEventLabel} />
      </View>

      <RowCard>
        {sale.lines.map(line => (
          <ListRow
            key={line.id}
            left={<LinePicture line={line} />}
            title={getLineName(line, t)}
            subtitle={t('quantityTimes', {
              qty: line.qty,
              item: formatAmount(line.unitPriceMinor),
            })}
            right={<Amount amountMinor={line.qty * line.unitPriceMinor} />}
          />
        ))}
      </RowCard>

      <RowCard>
        {sale.discountMinor > 0 && (
          <ValueRow
            label={t('discount.title')}
            value={formatAmount(-sale.discountMinor)}
          />
        )}
        <ValueRow
          label={t('common:figures.cost')}
          value={formatAmount(costMinor)}
        />
        {sale.cardFeeMinor > 0 && (
          <ValueRow
            label={t('detail.cardFee')}
            value={formatAmount(sale.cardFeeMinor)}
          />
        )}
        <ValueRow
          label={t('detail.profit')}
          value={formatAmount(profitMinor)}
          color={getProfitColor(profitMinor)}
        />
      </RowCard>

      <SectionHeader title={t(`detail.paidBy.${sale.method}`)} />
      <RowCard>
        {sale.method !== 'card' && (
          <ValueRow
            label={t('common:methods.cash')}
            value={formatAmount(sale.cashMinor)}
          />
        )}
        {sale.method !== 'cash' && (
          <ValueRow
            label={t('common:methods.card')}
            value={formatAmount(sale.cardMinor)}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', marginBottom: 4},
});
