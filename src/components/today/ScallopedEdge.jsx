import {useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

const SCALLOP_WIDTH = 30;
const HEIGHT = 16;

export default function ScallopedEdge() {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  // An odd count puts the header's colour at both ends.
  const count = Math.floor(width / SCALLOP_WIDTH / 2) * 2 + 1;
  const scallopWidth = width / count;

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        {Array.from({length: count}, (_, index) => (
          <Path
            key={index}
            d={`M${index * scallopWidth} 0a${scallopWidth / 2} ${HEIGHT} 0 0 0 ${scallopWidth} 0z`}
            fill={index % 2 === 0 ? colors.header : colors.accent}
          />
        ))}
      </Svg>
    </View>
  );
}
