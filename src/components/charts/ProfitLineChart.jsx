import {useTranslation} from 'react-i18next';
import {LineChart} from 'react-native-gifted-charts';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {rankBy} from '../../domain/ranking';
import ChartFrame, {BARE_PLOT_PROPS} from './ChartFrame';
import {useAmountAxis} from './useAmountAxis';

const PLOT_HEIGHT = 120;
const POINT_RADIUS = 4;
const MIN_POINT_SPACING = 12;
const AREA_OPACITY = 0.16;

function summarizePoints(points, t, formatAmount) {
  const rankedPoints = rankBy(points, point => point.totals.profitMinor);
  const describePoint = ({title, totals}) =>
    t('lineChart.point', {
      title,
      revenue: formatAmount(totals.revenueMinor),
      profit: formatAmount(totals.profitMinor),
    });
  return t('lineChart.summary', {
    count: points.length,
    best: describePoint(rankedPoints[0]),
    worst: describePoint(rankedPoints.at(-1)),
  });
}

/** @param {{points: import('../reports/chartPoints').ChartPoint[]}} props At least one point. */
export default function ProfitLineChart({points}) {
  const {t} = useTranslation('reports');
  const {colors} = useTheme();
  const {formatAmount} = useFormatter();
  const axis = useAmountAxis(
    points.flatMap(({totals}) => [totals.revenueMinor, totals.profitMinor]),
  );
  const stepHeight = PLOT_HEIGHT / (axis.ticks.length - 1);
  // A spare section, which ChartFrame crops, keeps a point on the lowest tick from being cut in half.
  const lowerSectionCount = axis.negativeSectionCount + 1;

  // Values are passed in axis steps, so the plot's scale is the same in every currency.
  function buildSeries(field) {
    return points.map(({totals}) => ({value: totals[field] / axis.step}));
  }

  function renderPlot({plotWidth, slotWidth}) {
    return (
      <LineChart
        {...BARE_PLOT_PROPS}
        data={buildSeries('revenueMinor')}
        data2={buildSeries('profitMinor')}
        color1={colors.revenue}
        color2={colors.profit}
        thickness={2.5}
        areaChart1
        startFillColor1={colors.primary}
        endFillColor1={colors.primary}
        startOpacity1={AREA_OPACITY}
        endOpacity1={AREA_OPACITY}
        hideDataPoints={slotWidth < MIN_POINT_SPACING}
        dataPointsRadius={POINT_RADIUS}
        dataPointsColor1={colors.revenue}
        dataPointsColor2={colors.profit}
        width={plotWidth}
        spacing={slotWidth}
        initialSpacing={slotWidth / 2}
        // gifted-charts scales by the first series alone, and `height` ends at zero.
        height={axis.positiveSectionCount * stepHeight}
        maxValue={axis.positiveSectionCount}
        noOfSections={axis.positiveSectionCount}
        mostNegativeValue={-lowerSectionCount}
        noOfSectionsBelowXAxis={lowerSectionCount}
        rulesColor={colors.divider}
        xAxisColor={colors.outline}
      />
    );
  }

  return (
    <ChartFrame
      summary={summarizePoints(points, t, formatAmount)}
      items={points}
      tickLabels={axis.tickLabels}
      plotHeight={PLOT_HEIGHT}
      getTooltip={({title, totals}) => ({
        title,
        lines: [
          `${t('common:figures.revenue')} ${formatAmount(totals.revenueMinor)}`,
          `${t('common:figures.profit')} ${formatAmount(totals.profitMinor)}`,
        ],
      })}
      renderPlot={renderPlot}
    />
  );
}
