import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FieldFrame from './FieldFrame';

/** A field that shows `text` and opens a picker. With `onClear`, a button replaces the icon. */
export default function PickerField({
  label,
  text,
  icon,
  error,
  hint,
  disabled = false,
  onPress,
  onClear,
}) {
  const {t} = useTranslation();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}, ${text}`}
        disabled={disabled}
        style={styles.target}
        onPress={handlePress}>
        <Text
          variant="input"
          color={disabled ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.text}>
          {text}
        </Text>
        {!onClear && (
          <Icon
            name={disabled ? 'lock-outline' : icon}
            color={disabled ? 'textSecondary' : 'text'}
          />
        )}
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          size={20}
          label={t('clearField', {label})}
          style={styles.clear}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  text: {flex: 1, paddingVertical: 12},
  clear: {marginRight: -12},
});
