import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {FONTS, RADII} from '../../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';

/** With `onClose`, the button at the end is always shown and closes the search. */
export default function SearchField({
  label,
  value,
  onChangeText,
  onClose,
  ...props
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.field, {backgroundColor: colors.surfaceVariant}]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      {(onClose || value !== '') && (
        <IconButton
          icon="close"
          size={20}
          label={t('clearSearch')}
          onPress={onClose ?? (() => onChangeText(''))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 14,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  input: {fontFamily: FONTS.medium},
});
