import {View} from 'react-native';
import {placeAxisLabels} from '../../domain/chartAxis';
import ChartLabel, {LABEL_HEIGHT, useLabelWidth} from './ChartLabel';

// Within the padding of the card that holds the chart.
const OVERHANG = 14;

/**
 * The labels under a plot. When they do not fit side by side, some are left out, or with
 * `showsEveryLabel` they take turns on several lines.
 */
export default function CategoryLabels({labels, plotWidth, showsEveryLabel}) {
  const estimateWidth = useLabelWidth();
  const labelWidth = estimateWidth(labels);
  const slotWidth = plotWidth / labels.length;
  const hasCollision = labels.some(
    (label, index) =>
      index > 0 &&
      (estimateWidth([labels[index - 1]]) + estimateWidth([label])) / 2 >
        slotWidth,
  );
  const lineCount =
    showsEveryLabel && hasCollision ? Math.ceil(labelWidth / slotWidth) : 1;
  const placements = showsEveryLabel
    ? labels.map((_, index) => ({
        index,
        left: (index + 0.5) * slotWidth - labelWidth / 2,
      }))
    : placeAxisLabels({
        slotCount: labels.length,
        plotWidth,
        labelWidth,
        overhang: OVERHANG,
      });

  return (
    <View style={{height: lineCount * LABEL_HEIGHT}}>
      {placements.map(({index, left}) => (
        <ChartLabel
          key={index}
          style={{
            left,
            top: (index % lineCount) * LABEL_HEIGHT,
            width: labelWidth,
          }}>
          {labels[index]}
        </ChartLabel>
      ))}
    </View>
  );
}
