import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, RADII} from '../../theme/tokens';
import Text from '../common/Text';

const POP_SCALE = 1.3;

/** The number of a product in the cart. It pops when the number changes. */
export default function QuantityBadge({quantity}) {
  const {colors} = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(POP_SCALE);
    scale.set(withTiming(1, {duration: ANIMATION_DURATION_MS}));
  }, [quantity, scale]);

  return (
    <Animated.View
      style={[styles.badge, {backgroundColor: colors.text}, animatedStyle]}>
      <Text variant="bodyStrong" color="background">
        {quantity}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
