import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {
  useIsCurrencyLocked,
  useUserSettings,
} from '../../hooks/useUserSettings';
import {ROUTES} from '../../navigation/routes';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';

/** "2.6% + $0.10", either part alone, or "None". */
function describeCardFee(
  {cardFeeBasisPoints, cardFeeFixedMinor},
  formatter,
  t,
) {
  const number = formatter.formatPercentInput(cardFeeBasisPoints);
  const parts = [
    cardFeeBasisPoints > 0 && t('percent', {number}),
    cardFeeFixedMinor > 0 && formatter.formatAmount(cardFeeFixedMinor),
  ];
  return parts.filter(Boolean).join(' + ') || t('noCardFee');
}

function RowValue({icon, text}) {
  return (
    <View style={styles.value}>
      {icon && <Icon name={icon} size={16} color="textSecondary" />}
      <Text color="textSecondary" align="right" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export default function SellingSettings() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {data: settings} = useUserSettings();
  const {data: isLocked} = useIsCurrencyLocked();
  const {currency} = formatter;

  return (
    <>
      <SectionHeader title={t('selling')} />
      <RowCard>
        <ListRow
          icon="cash-multiple"
          title={t('currency')}
          aria-label={t(isLocked ? 'lockedCurrencyRow' : 'currencyRow', {
            currency,
          })}
          right={<RowValue icon={isLocked && 'lock-outline'} text={currency} />}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.currency)}
        />
        <ListRow
          icon="credit-card-outline"
          title={t('cardFee')}
          right={
            settings && (
              <RowValue text={describeCardFee(settings, formatter, t)} />
            )
          }
          hasChevron
          onPress={() => navigation.navigate(ROUTES.cardFee)}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 3},
  text: {flexShrink: 1},
});
