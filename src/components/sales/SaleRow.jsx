import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import Amount from '../common/Amount';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import {METHOD_ICONS, summarizeLines} from './saleLabels';

/** A sale from `listSales`. It opens Sale detail. */
export default function SaleRow({sale}) {
  const {t} = useTranslation('selling');
  const navigation = useNavigation();
  const {formatSaleTime} = useFormatter();
  return (
    <ListRow
      left={<IconTile icon={METHOD_ICONS[sale.method]} tone="neutral" />}
      title={summarizeLines(sale.lines, t)}
      subtitle={`${formatSaleTime(sale)} · ${t(`common:methods.${sale.method}`)}`}
      right={<Amount amountMinor={sale.totalMinor} />}
      onPress={() => navigation.navigate(ROUTES.saleDetail, {saleId: sale.id})}
    />
  );
}
