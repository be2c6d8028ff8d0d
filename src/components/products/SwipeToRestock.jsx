import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useTheme} from 'react-native-paper';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** Calls `onRestock` on a swipe to the left. It never stays open, so a recycled row starts closed. */
export default function SwipeToRestock({isEnabled, onRestock, children}) {
  const {t} = useTranslation('products');
  const {colors} = useTheme();
  const swipeableRef = useRef(null);

  function handleWillOpen() {
    swipeableRef.current?.close();
    onRestock();
  }

  function renderAction() {
    return (
      <View
        aria-hidden
        style={[styles.action, {backgroundColor: colors.primary}]}>
        <Icon name="package-variant-plus" color="onPrimary" />
        <Text variant="captionStrong" color="onPrimary">
          {t('restock.action')}
        </Text>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderAction}
      childrenContainerStyle={{backgroundColor: colors.surface}}
      onSwipeableWillOpen={handleWillOpen}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {width: 96, alignItems: 'center', justifyContent: 'center'},
});
