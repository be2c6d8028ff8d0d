import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** Hidden at rest, because its colour would show along the card's rounded corners. */
function RestockAction({progress}) {
  const {t} = useTranslation('products');
  const {colors} = useTheme();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.action,
        {backgroundColor: colors.primary},
        visibilityStyle,
      ]}>
      <Icon name="package-variant-plus" color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary">
        {t('restock.action')}
      </Text>
    </Animated.View>
  );
}

/** Calls `onRestock` on a swipe to the left. It never stays open, so a recycled row starts closed. */
export default function SwipeToRestock({isEnabled, onRestock, children}) {
  const {colors} = useTheme();
  const swipeableRef = useRef(null);

  function handleWillOpen() {
    swipeableRef.current?.close();
    onRestock();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={progress => <RestockAction progress={progress} />}
      childrenContainerStyle={{backgroundColor: colors.surface}}
      onSwipeableWillOpen={handleWillOpen}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {width: 96, alignItems: 'center', justifyContent: 'center'},
});
