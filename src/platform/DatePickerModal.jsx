import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {Button, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * The iOS picker with Cancel and Done. It is a native modal, so that it covers
 * any open bottom sheet or dialog.
 */
export default function DatePickerModal({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
        onPress={onCancel}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[
          styles.panel,
          {backgroundColor: colors.surface, paddingBottom: insets.bottom + 16},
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
          <Button style={styles.action} onPress={onCancel}>
            {t('common:cancel')}
          </Button>
          <Button
            mode="contained"
            style={styles.action}
            onPress={() => onConfirm(selectedDate)}>
            {t('common:done')}
          </Button>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    gap: 8,
    marginTop: 'auto',
    maxWidth: 480,
    paddingTop: 16,
    width: '100%',
  },
  picker: {alignSelf: 'center'},
  actions: {flexDirection: 'row', gap: 12, paddingHorizontal: 16},
  action: {flex: 1},
});
