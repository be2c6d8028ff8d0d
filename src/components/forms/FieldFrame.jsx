import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import Text from '../common/Text';

/** The outline of a field, with its label in the top edge and its error or hint below. */
export default function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}) {
  const {colors} = useTheme();
  const restingColor = isFocused ? colors.text : colors.outline;

  return (
    <View style={styles.field}>
      <View style={[styles.box, {backgroundColor: colors.surface}]}>
        <View
          style={[
            styles.outline,
            Boolean(isFocused || error) && styles.strongOutline,
            {borderColor: error ? colors.loss : restingColor},
          ]}
        />
        <View aria-hidden style={styles.label}>
          <View style={[styles.notch, {backgroundColor: colors.surface}]} />
          <Text
            variant="caption"
            color={error ? 'loss' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.labelText}>
            {label}
          </Text>
        </View>
        {children}
      </View>
      {Boolean(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant={error ? 'captionStrong' : 'caption'}
          color={error ? 'loss' : 'textSecondary'}
          style={styles.message}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const LABEL_RISE = 10;

const styles = StyleSheet.create({
  field: {paddingTop: 8},
  box: {
    minHeight: 54,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADII.field,
    pointerEvents: 'none',
  },
  strongOutline: {borderWidth: 2},
  label: {
    position: 'absolute',
    top: -LABEL_RISE,
    left: 12,
    maxWidth: '88%',
    pointerEvents: 'none',
  },
  notch: {position: 'absolute', top: LABEL_RISE, left: 0, right: 0, height: 2},
  labelText: {paddingHorizontal: 4, fontSize: 12},
  message: {marginTop: 4, marginHorizontal: 4},
});
