import {StyleSheet} from 'react-native';
import {RADII} from '../../theme/tokens';
import Button from './Button';

/** The add button of a list. Pass it to Screen's `overlay`. */
export default function FloatingButton(props) {
  return <Button icon="plus" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    minHeight: 56,
    marginRight: 8,
    marginBottom: 8,
    paddingHorizontal: 18,
    borderRadius: RADII.card,
    boxShadow: '0 4px 14px rgba(20, 21, 30, 0.25)',
  },
});
