import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CODE_LENGTH, readCodeInput} from '../../domain/signIn';
import {RADII} from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';
import TextInput from '../common/TextInput';

const DIGIT_INDEXES = Array.from({length: CODE_LENGTH}, (_, index) => index);

/** One box per digit. A single real input lies over them, so that paste and autofill work. */
export default function CodeInput({code, error, isLocked, onChange, onSubmit}) {
  const {t} = useTranslation('account');
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  function getBoxStyle(index) {
    if (isLocked) {
      return {
        backgroundColor: colors.surfaceVariant,
        borderColor: colors.divider,
      };
    }
    const isActive = index === activeIndex;
    const outlineColor = isActive ? colors.text : colors.outline;
    return {
      backgroundColor: colors.surface,
      borderColor: error ? colors.loss : outlineColor,
      borderWidth: error || isActive ? 2 : 1,
    };
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map(index => (
            <View key={index} style={[styles.box, getBoxStyle(index)]}>
              <Text variant="subheadline">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          readOnly={isLocked}
          value={code}
          onChangeText={text => onChange(readCodeInput(code, text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {Boolean(error) && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" color="loss" />
          <Text variant="bodyStrong" color="loss" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {marginVertical: 8, gap: 12},
  boxes: {flexDirection: 'row', gap: 8},
  box: {
    flex: 1,
    height: 60,
    borderWidth: 1,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view with an opacity under 0.01, and paste needs a long press.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent'},
  error: {flexDirection: 'row', alignItems: 'center', gap: 6},
  errorText: {flex: 1},
});
