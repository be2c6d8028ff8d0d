import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useSharedValue} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** An image that fills the window, with pinch, pan and double tap. */
export default function ZoomableImage({uri, label}) {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  function applyTransform(nextScale, changeX, changeY) {
    'worklet';
    scale.set(clamp(nextScale, 1, MAX_SCALE));
    const maxX = (width * (scale.get() - 1)) / 2;
    const maxY = (height * (scale.get() - 1)) / 2;
    translateX.set(clamp(translateX.get() + changeX, -maxX, maxX));
    translateY.set(clamp(translateY.get() + changeY, -maxY, maxY));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) =>
      applyTransform(scale.get() * scaleChange, 0, 0),
    ),
    Gesture.Pan().onChange(({changeX, changeY}) =>
      applyTransform(scale.get(), changeX, changeY),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(() =>
        applyTransform(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0),
      ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Animated.Image
          source={{uri}}
          resizeMode="contain"
          resizeMethod="scale"
          accessibilityIgnoresInvertColors
          style={[
            styles.image,
            {transform: [{translateX}, {translateY}, {scale}]},
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
});
