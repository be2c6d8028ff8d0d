import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import CategoryLabels from './CategoryLabels';
import ChartLabel, {LABEL_HEIGHT, useLabelWidth} from './ChartLabel';
import ChartTooltip from './ChartTooltip';
import IntervalLabels from './IntervalLabels';
import {useSlotSelection} from './useSlotSelection';

/** Room above the highest tick for its label and for a point on it. */
export const PLOT_TOP = 10;
const PLOT_BOTTOM = 8;
const MAX_SELECTION_WIDTH = 56;

/** Turns off the text, scrolling and margins of a gifted-charts chart, which ChartFrame provides. */
export const BARE_PLOT_PROPS = {
  disableScroll: true,
  endSpacing: 0,
  hideYAxisText: true,
  rulesType: 'solid',
  xAxisLabelsAtBottom: true,
  yAxisExtraHeight: PLOT_TOP,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
};

/**
 * Axis labels, touch and a text alternative around a plot with one equally wide slot per item.
 * gifted-charts clips its own labels to a slot's width, so they are drawn here.
 *
 * @param {object} props
 * @param {string} props.summary Read by screen readers in place of the picture.
 * @param {Array<{key: string|number, label: string}>} props.items
 * @param {string[]} [props.tickLabels] Of the value axis, from top to bottom.
 * @param {(item: object) => {title: string, lines: string[]}} props.getTooltip
 * @param {(layout: {plotWidth: number, slotWidth: number}) => React.ReactNode} props.renderPlot
 */
export default function ChartFrame({
  summary,
  items,
  tickLabels = [],
  plotHeight,
  showsEveryLabel = false,
  getTooltip,
  renderPlot,
}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const axisWidth = useLabelWidth()(tickLabels) + 4;
  const plotLeft = tickLabels.length > 0 ? axisWidth : 0;
  const plotWidth = width - plotLeft;
  const slotWidth = plotWidth / items.length;
  const {selectedIndex, responderProps} = useSlotSelection(items, plotWidth);

  const height = PLOT_TOP + plotHeight + PLOT_BOTTOM;
  const tickSpacing = plotHeight / (tickLabels.length - 1);
  const isSelected = selectedIndex >= 0;
  const selectionCenter = (selectedIndex + 0.5) * slotWidth;
  const selectionWidth = Math.min(slotWidth, MAX_SELECTION_WIDTH);
  const SlotLabels = showsEveryLabel ? CategoryLabels : IntervalLabels;

  return (
    // A screen in the background can report a width of 0; the plot then keeps its size.
    <View
      style={{minHeight: height + LABEL_HEIGHT}}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {plotWidth > 0 && items.length > 0 && (
        <View accessible role="figure" aria-label={summary}>
          {tickLabels.map((label, index) => (
            <ChartLabel
              key={index}
              align="right"
              style={{
                top: PLOT_TOP + index * tickSpacing - 8,
                width: axisWidth - 4,
              }}>
              {label}
            </ChartLabel>
          ))}
          <View style={{marginLeft: plotLeft}}>
            <View style={[styles.plot, {height}]}>
              {isSelected && (
                <View
                  style={[
                    styles.selection,
                    {
                      left: selectionCenter - selectionWidth / 2,
                      width: selectionWidth,
                      backgroundColor: colors.surfaceVariant,
                    },
                  ]}
                />
              )}
              {renderPlot({plotWidth, slotWidth})}
            </View>
            <SlotLabels
              labels={items.map(item => item.label)}
              plotWidth={plotWidth}
            />
            <View style={StyleSheet.absoluteFill} {...responderProps} />
          </View>
        </View>
      )}
      {isSelected && (
        <ChartTooltip
          position={(plotLeft + selectionCenter) / width}
          {...getTooltip(items[selectedIndex])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {overflow: 'hidden', pointerEvents: 'none'},
  selection: {position: 'absolute', top: 0, bottom: 0, borderRadius: 6},
});
