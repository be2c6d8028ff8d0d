import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import {getProfitColor} from '../common/Amount';
import Figure from '../common/Figure';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import Text from '../common/Text';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import CashCountFields from './CashCountFields';
import {formatCashCountValues} from './cashCountValues';
import RestockSection from './RestockSection';

/** With `isRecount`, it edits the cash count of an event that has ended. Other props go to Form. */
export default function EventEndForm({event, isRecount, ...props}) {
  const {t} = useTranslation('events');
  const formatter = useFormatter();
  const fields = useFieldSchemas();
  const {totals} = event;
  const schema = Yup.object({
    openingCash: fields.amount(),
    paidOutCash: fields.amount(),
    countedCash: fields.amount(),
  });

  return (
    <Form
      confirmsDiscard
      initialValues={formatCashCountValues(event, formatter)}
      validationSchema={schema}
      {...props}>
      <ScreenBody>
        <View>
          <Figure
            label={t('end.profitAt', {name: event.name})}
            labelVariant="body"
            value={formatter.formatAmount(totals.profitMinor)}
            variant="hero"
            color={getProfitColor(totals.profitMinor)}
            align="center"
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('end.summary', {
              sales: t('common:saleCount', {count: totals.saleCount}),
              amount: formatter.formatAmount(totals.revenueMinor),
            })}
          </Text>
        </View>
        <CashCountFields cashSalesMinor={totals.cashMinor} />
        {!isRecount && <RestockSection eventId={event.id} />}
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton label={t(isRecount ? 'cash.save' : 'endEvent')} />
      </ScreenFooter>
    </Form>
  );
}
