import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../components/common/Button';
import {RADII, SCREEN_MARGIN} from '../theme/tokens';

/**
 * The iOS picker with Cancel and Done. It is a native modal, so that it covers
 * any open bottom sheet or dialog.
 *
 * `onClose` receives the date, or null after a cancel. It is called once the
 * modal is gone, because iOS cannot present another one before that.
 */
export default function DatePickerModal({
  mode,
  value,
  minimumDate,
  maximumDate,
  onClose,
}) {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);
  const [result, setResult] = useState(null);

  function handleCancel() {
    setResult({date: null});
  }

  return (
    <Modal
      transparent
      visible={result === null}
      onDismiss={() => onClose(result?.date ?? null)}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleCancel}>
      <Pressable
        accessible={false}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        onPress={handleCancel}
      />
      <View
        onAccessibilityEscape={handleCancel}
        style={[
          styles.panel,
          {
            backgroundColor: colors.surface,
            paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
          },
        ]}>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={colors.link}
          themeVariant={dark ? 'dark' : 'light'}
          style={styles.picker}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
        <View style={styles.actions}>
          <Button
            variant="outline"
            label={t('common:cancel')}
            style={styles.action}
            onPress={handleCancel}
          />
          <Button
            label={t('common:done')}
            style={styles.action}
            onPress={() => setResult({date: selectedDate})}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    gap: 8,
    marginTop: 'auto',
    maxWidth: 480,
    paddingTop: 16,
    width: '100%',
  },
  picker: {alignSelf: 'center'},
  actions: {flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_MARGIN},
  action: {flex: 1},
});
