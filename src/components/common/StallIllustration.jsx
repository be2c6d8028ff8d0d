import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Circle, Ellipse, Path, Rect} from 'react-native-svg';

const STRIPE_INDEXES = [0, 1, 2, 3, 4];

function getStripePath(index) {
  return `M${28 + index * 26} 2h26L${42 + index * 34} 38a17 17 0 0 1-34 0z`;
}

export default function StallIllustration({width = 186}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 150) / 186} viewBox="0 0 186 150">
        <Ellipse cx={93} cy={142} rx={92} ry={7} fill={colors.surfaceVariant} />
        <Rect
          x={26}
          y={112}
          width={134}
          height={26}
          fill={colors.primaryContainer}
        />
        <Rect x={23} y={48} width={5} height={94} rx={2.5} fill={colors.text} />
        <Rect
          x={158}
          y={48}
          width={5}
          height={94}
          rx={2.5}
          fill={colors.text}
        />
        {STRIPE_INDEXES.map(index => (
          <Path
            key={index}
            d={getStripePath(index)}
            fill={index % 2 === 0 ? '#FB8E00' : '#FFDFAE'}
          />
        ))}
        <Rect
          x={45}
          y={81}
          width={22}
          height={24}
          rx={4}
          fill={colors.primary}
        />
        <Rect x={47} y={74} width={18} height={7} rx={2} fill={colors.text} />
        <Circle cx={90} cy={94} r={12} fill="#E5715E" />
        <Path d="M90 83c0-6 4-9 10-9 0 6-4 9-10 9z" fill="#3FA06B" />
        <Rect x={113} y={84} width={28} height={21} rx={4} fill="#A9ADEB" />
        <Rect
          x={17}
          y={104}
          width={152}
          height={10}
          rx={5}
          fill={colors.text}
        />
      </Svg>
    </View>
  );
}
