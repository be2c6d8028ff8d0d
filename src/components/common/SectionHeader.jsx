import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** `action` is a link at the end of the line: `{label, onPress, 'aria-label'?}`. */
export default function SectionHeader({title, caption, action, style}) {
  const {label: actionLabel, ...actionProps} = action ?? {};
  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {action && (
        <Touchable style={styles.action} {...actionProps}>
          <Text variant="captionStrong" color="link">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
