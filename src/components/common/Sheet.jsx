import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Portal, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRegisterModal} from '../../hooks/useModals';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {
  ANIMATION_DURATION_MS,
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
} from '../../theme/tokens';
import {SheetContext} from './SheetContext';
import Text from './Text';

const TALL_SNAP_POINTS = ['85%'];
const ANIMATION = {duration: ANIMATION_DURATION_MS};

function Handle() {
  const {colors} = useTheme();
  return <View style={[styles.handle, {backgroundColor: colors.divider}]} />;
}

function Background({style}) {
  const {colors} = useTheme();
  return (
    <View
      style={[style, styles.background, {backgroundColor: colors.surface}]}
    />
  );
}

/**
 * A bottom sheet, open while it is mounted: `{isOpen && <Sheet onClose={…} />}`.
 *
 * It renders in a portal, outside the screen's navigation and form contexts. Keep the state of its
 * inputs inside it. It fits and scrolls its children; with `isTall` it has a fixed height, and the
 * children bring their own BottomSheetFlatList. `left` is an element before the title.
 */
export default function Sheet({
  title,
  subtitle,
  left,
  isTall = false,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();

  useAndroidBack(onClose);
  useRegisterModal();
  // The keyboard of the screen below would cover a sheet that has no input.
  useEffect(() => Keyboard.dismiss(), []);

  const heading = (
    <View style={styles.heading}>
      {left}
      <View style={styles.fill}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={Background}
          enableBlurKeyboardOnGesture
          enableDynamicSizing={!isTall}
          enablePanDownToClose
          handleComponent={Handle}
          keyboardBehavior={isTall ? 'fillParent' : 'interactive'}
          keyboardBlurBehavior="restore"
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top}
          style={{marginHorizontal: Math.max(width - MAX_CONTENT_WIDTH, 0) / 2}}
          onClose={onClose}>
          <SheetContext value={true}>
            {isTall ? (
              <View style={[styles.fill, styles.content]}>
                {heading}
                {children}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={[
                    styles.content,
                    {paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN)},
                  ]}>
                  {heading}
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
          </SheetContext>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
    alignSelf: 'center',
  },
  content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
});
