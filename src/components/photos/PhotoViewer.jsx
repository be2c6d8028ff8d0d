import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DARK_COLORS, SCREEN_MARGIN} from '../../theme/tokens';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import ZoomableImage from './ZoomableImage';

/** A photo over the whole screen, open while it is mounted. It is dark in both themes. */
export default function PhotoViewer({uri, title, onClose}) {
  const {t} = useTranslation('photos');
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.viewer,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            color="onBar"
            label={t('common:close')}
            onPress={onClose}
          />
          <Text role="heading" variant="title" color="onBar">
            {title}
          </Text>
        </View>
        <ZoomableImage uri={uri} label={title} />
        <Text
          variant="caption"
          color="onBarSecondary"
          align="center"
          style={styles.hint}>
          {t('zoomHint')}
        </Text>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: DARK_COLORS.background},
  header: {
    minHeight: 56,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  hint: {padding: SCREEN_MARGIN},
});
