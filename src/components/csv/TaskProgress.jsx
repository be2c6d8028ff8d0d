import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../common/IconButton';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

/** Takes the place of a screen's main button, at the same height, while its task runs. */
export default function TaskProgress({label, fraction, onCancel}) {
  const {t} = useTranslation('csv');
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}>
        <View style={styles.row}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary">{t('percent', {percent})}</Text>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
      {onCancel && (
        <IconButton
          icon="close"
          label={t('common:cancel')}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  progress: {flex: 1, minHeight: 52, justifyContent: 'center', gap: 8},
  label: {flex: 1},
});
