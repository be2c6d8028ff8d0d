import {StyleSheet, View} from 'react-native';
import {MAX_CONTENT_WIDTH} from '../../theme/tokens';
import Snackbar from './Snackbar';

/** Stacks its children and the snackbar over the bottom of the parent, so that none covers another. */
export default function Overlay({bottomInset = 0, children}) {
  return (
    <View style={[styles.overlay, {bottom: bottomInset}]}>
      {children}
      <Snackbar />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: 8,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
