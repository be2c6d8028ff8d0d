import {View} from 'react-native';
import {placeAxisLabels} from '../../domain/chartAxis';
import ChartLabel, {LABEL_HEIGHT, useLabelWidth} from './ChartLabel';

/**
 * The labels under a plot. When they do not fit side by side, some are left out, or with
 * `showsEveryLabel` they take turns on several lines.
 */
export default function CategoryLabels({labels, plotWidth, showsEveryLabel}) {
  const labelWidth = useLabelWidth()(labels);
  const slotWidth = plotWidth / labels.length;
  const lineCount = showsEveryLabel ? Math.ceil(labelWidth / slotWidth) : 1;
  const placements = showsEveryLabel
    ? labels.map((_, index) => ({
        index,
        left: (index + 0.5) * slotWidth - labelWidth / 2,
      }))
    : placeAxisLabels({slotCount: labels.length, plotWidth, labelWidth});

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
