import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import Text from '../common/Text';
import {TONES} from '../common/tones';

const DIRECTIONS = {'-1': 'down', 0: 'unchanged', 1: 'up'};
const ICONS = {down: 'arrow-down', unchanged: 'equal', up: 'arrow-up'};

/**
 * A figure's change from the previous period. `sign` is −1, 0 or 1, and `text` the size of the
 * change. A cost has no colour, because it rises with sales.
 */
export default function ChangeLabel({
  figureLabel,
  sign,
  text,
  isCost = false,
  isBadge = false,
}) {
  const {t} = useTranslation('reports');
  const direction = DIRECTIONS[sign];
  const signedTone = sign > 0 ? 'positive' : 'negative';
  const tone = isCost || sign === 0 ? 'neutral' : signedTone;
  const color = tone === 'neutral' ? 'textSecondary' : TONES[tone].content;

  return (
    <View
      accessible
      role="img"
      aria-label={t(`change.${direction}`, {figure: figureLabel, text})}
      style={styles.row}>
      {isBadge ? (
        <Badge label={text} icon={ICONS[direction]} tone={tone} />
      ) : (
        <>
          <Icon name={ICONS[direction]} size={14} color={color} />
          <Text variant="badge" color={color} numberOfLines={1}>
            {text}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
