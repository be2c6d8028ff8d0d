import {StyleSheet, View} from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a card: an `icon` name or a `left` element, a title over a subtitle, and a `right`
 * element. With `onPress` the row is one button, so `right` must not contain another.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  color,
  hasChevron = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} color={color} /> : left}
      <View style={styles.text}>
        <Text
          variant={icon ? 'bodyMedium' : 'bodyStrong'}
          color={color}
          numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1},
});
