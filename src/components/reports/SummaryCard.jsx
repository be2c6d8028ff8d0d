import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import ProfitLineChart from '../charts/ProfitLineChart';
import Card from '../common/Card';
import Text from '../common/Text';
import {buildDatePoints, buildEventPoints} from './chartPoints';
import ReportTotals from './ReportTotals';

/** The headline figures over the revenue and profit chart. */
export default function SummaryCard({report, isByEvent}) {
  const {t} = useTranslation('reports');
  const formatter = useFormatter();
  const buildPoints = isByEvent ? buildEventPoints : buildDatePoints;
  const points = buildPoints(report, formatter);

  return (
    <Card>
      <ReportTotals report={report} />
      {points.length > 0 && <ProfitLineChart points={points} />}
      {isByEvent && (
        <Text variant="caption" color="textSecondary">
          {t(points.length > 0 ? 'events.totalsCaption' : 'events.none')}
        </Text>
      )}
    </Card>
  );
}
