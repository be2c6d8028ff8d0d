import {BarChart} from 'react-native-gifted-charts';
import {useTheme} from 'react-native-paper';
import ChartFrame, {BARE_PLOT_PROPS, PLOT_TOP} from './ChartFrame';
import ChartLabel, {
  LABEL_FONT_SIZE,
  MIN_LABEL_SCALE,
  useLabelWidth,
} from './ChartLabel';

const MAX_COLUMN_WIDTH = 40;
const COLUMN_WIDTH_RATIO = 0.64;
const MIN_COLUMN_HEIGHT = 3;
const VALUE_LABEL_HEIGHT = 19;

/**
 * @typedef {object} Column
 * @property {string|number} key
 * @property {string} label Under the column.
 * @property {number} value Not negative.
 * @property {string} valueText Shown on touch.
 * @property {string} [title] Shown on touch; by default the label.
 * @property {string} [valueLabel] Over the column, if those of all columns fit.
 */

/**
 * Columns from a zero baseline, with the highest one emphasised.
 *
 * @param {object} props
 * @param {Column[]} props.columns
 * @param {string} props.summary Read by screen readers in place of the picture.
 * @param {{ticks: number[], tickLabels: string[]}} [props.axis] From the highest tick down to zero.
 */
export default function ColumnChart({
  columns,
  summary,
  axis,
  plotHeight = 72,
  showsEveryLabel,
}) {
  const {colors} = useTheme();
  const valueLabels = columns.flatMap(column => column.valueLabel ?? []);
  const valueLabelWidth = useLabelWidth()(valueLabels);
  const highestValue = Math.max(0, ...columns.map(column => column.value));
  const topValue = axis?.ticks[0] ?? highestValue;
  const headroom = valueLabels.length > 0 ? VALUE_LABEL_HEIGHT - PLOT_TOP : 0;

  function getColumnHeight({value}) {
    const height = (value / topValue) * (plotHeight - headroom);
    return value === 0 ? 0 : Math.max(height, MIN_COLUMN_HEIGHT);
  }

  function renderPlot({plotWidth, slotWidth}) {
    const width = Math.min(slotWidth * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH);
    const radius = Math.min(width / 4, 6);
    const valueLabelScale = Math.min(slotWidth / valueLabelWidth, 1);
    const bars = columns.map(column => ({
      value: getColumnHeight(column),
      frontColor:
        column.value === highestValue ? colors.accent : colors.chartColumn,
    }));
    // `initialSpacing` pads two nested views, so its effect depends on the layout engine.
    const leadingGap = {
      value: 0,
      barWidth: (slotWidth - width) / 2,
      spacing: 0,
    };
    return (
      <>
        <BarChart
          {...BARE_PLOT_PROPS}
          data={[leadingGap, ...bars]}
          disablePress
          width={plotWidth}
          height={plotHeight}
          maxValue={plotHeight}
          noOfSections={axis ? axis.ticks.length - 1 : 1}
          barWidth={width}
          barBorderTopLeftRadius={radius}
          barBorderTopRightRadius={radius}
          spacing={slotWidth - width}
          initialSpacing={0}
          hideRules={!axis}
          rulesColor={colors.divider}
          xAxisColor={colors.divider}
        />
        {valueLabelScale >= MIN_LABEL_SCALE &&
          valueLabels.map((valueLabel, index) => (
            <ChartLabel
              key={columns[index].key}
              color="text"
              style={{
                left: index * slotWidth,
                top:
                  PLOT_TOP +
                  plotHeight -
                  getColumnHeight(columns[index]) -
                  VALUE_LABEL_HEIGHT,
                width: slotWidth,
                fontSize: LABEL_FONT_SIZE * valueLabelScale,
              }}>
              {valueLabel}
            </ChartLabel>
          ))}
      </>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      items={columns}
      tickLabels={axis?.tickLabels}
      plotHeight={plotHeight}
      showsEveryLabel={showsEveryLabel}
      getTooltip={({label, title = label, valueText}) => ({
        title,
        lines: [valueText],
      })}
      renderPlot={renderPlot}
    />
  );
}
