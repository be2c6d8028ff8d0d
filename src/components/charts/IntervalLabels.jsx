import {View} from 'react-native';
import {placeAxisLabels} from '../../domain/chartAxis';
import ChartLabel, {LABEL_HEIGHT, useLabelWidth} from './ChartLabel';

// Within the padding of the card that holds the chart.
const OVERHANG = 14;
// Wider than the space within a date, so that neighbours do not read as one label.
const LABEL_SPACING = 6;

/** The dates or hours under a plot. When they do not fit side by side, some are left out. */
export default function IntervalLabels({labels, plotWidth}) {
  const labelWidth = useLabelWidth()(labels) + LABEL_SPACING;
  const placements = placeAxisLabels({
    slotCount: labels.length,
    plotWidth,
    labelWidth,
    overhang: OVERHANG + LABEL_SPACING / 2,
  });

  return (
    <View style={{height: LABEL_HEIGHT}}>
      {placements.map(({index, left}) => (
        <ChartLabel key={index} style={{left, width: labelWidth}}>
          {labels[index]}
        </ChartLabel>
      ))}
    </View>
  );
}
