import {useTranslation} from 'react-i18next';
import Notice from '../common/Notice';
import ExpensesSection from './ExpensesSection';
import {
  BestEventsSection,
  BestMarketsSection,
  BestProductsSection,
} from './RankingSections';
import SummaryCard from './SummaryCard';

/** Everything above a report's rows. By event, the rankings come before the expenses. */
export default function ReportSections({report, isByEvent}) {
  const {t} = useTranslation('reports');
  const hasEvents = report.events.length > 0;
  return (
    <>
      {report.totals.saleCount === 0 && (
        <Notice icon="chart-line" message={t('empty.title')} />
      )}
      <SummaryCard report={report} isByEvent={isByEvent} />
      {!isByEvent && <ExpensesSection report={report} />}
      {hasEvents && <BestEventsSection report={report} />}
      {hasEvents && isByEvent && <BestMarketsSection report={report} />}
      {report.products.length > 0 && <BestProductsSection report={report} />}
      {isByEvent && <ExpensesSection report={report} />}
    </>
  );
}
