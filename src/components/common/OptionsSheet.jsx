import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/tokens';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A menu of actions. Falsy entries of `options` are skipped.
 *
 * @param {{title: string, onClose: () => void, options: Array<{label: string, icon: string,
 *   onPress: () => void, isDestructive?: boolean}>}} props
 */
export default function OptionsSheet({options, onClose, ...props}) {
  return (
    <Sheet onClose={onClose} {...props}>
      <View style={styles.options}>
        {options.filter(Boolean).map(option => (
          <ListRow
            key={option.label}
            icon={option.icon}
            title={option.label}
            color={option.isDestructive ? 'loss' : 'text'}
            onPress={() => {
              onClose();
              option.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {marginHorizontal: -SCREEN_MARGIN},
});
