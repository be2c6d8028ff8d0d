import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, RADII} from '../../theme/tokens';

/**
 * A bar filled to `fraction` (0 to 1). It is decorative: state the value in text beside it.
 * Reanimated skips the transition when the system asks for reduced motion.
 */
export default function ProgressBar({fraction, color = 'primary', trackColor}) {
  const {colors} = useTheme();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(width, {duration: ANIMATION_DURATION_MS}),
  }));

  return (
    <View
      aria-hidden
      style={[
        styles.track,
        {backgroundColor: trackColor ?? colors.surfaceVariant},
      ]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: RADII.pill, overflow: 'hidden'},
  fill: {height: 8, borderRadius: RADII.pill},
});
