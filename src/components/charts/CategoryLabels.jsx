import {View} from 'react-native';
import {calculateLabelScale} from '../../domain/chartAxis';
import ChartLabel, {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  MIN_LABEL_SCALE,
  useLabelWidth,
} from './ChartLabel';

const ROTATION_RADIANS = Math.PI / 6;

/** A label under every slot of a plot. Labels that would touch shrink a little, or else rotate. */
export default function CategoryLabels({labels, plotWidth}) {
  const estimateWidth = useLabelWidth();
  const labelWidth = estimateWidth(labels);
  const slotWidth = plotWidth / labels.length;
  const scale = calculateLabelScale(
    labels.map(label => estimateWidth([label])),
    slotWidth,
  );
  const isRotated = scale < MIN_LABEL_SCALE;
  const extraHeight = isRotated ? labelWidth * Math.sin(ROTATION_RADIANS) : 0;
  const labelStyle = isRotated
    ? {top: extraHeight / 2, transform: [{rotate: `${-ROTATION_RADIANS}rad`}]}
    : {fontSize: LABEL_FONT_SIZE * scale};

  return (
    <View style={{height: LABEL_HEIGHT + extraHeight}}>
      {labels.map((label, index) => (
        <ChartLabel
          key={label}
          style={[
            labelStyle,
            {
              left: (index + 0.5) * slotWidth - labelWidth / 2,
              width: labelWidth,
            },
          ]}>
          {label}
        </ChartLabel>
      ))}
    </View>
  );
}
