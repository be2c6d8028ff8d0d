import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSnackbar} from '../../context/SnackbarContext';
import {RADII} from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Shows the current snackbar while its screen is focused. */
export default function Snackbar() {
  const {colors} = useTheme();
  const {subscribe, getState, dismissSnackbar} = useSnackbar();
  const currentSnackbar = useSyncExternalStore(subscribe, getState);
  const snackbar = useIsFocused() ? currentSnackbar : null;

  useEffect(() => {
    if (snackbar) {
      AccessibilityInfo.announceForAccessibility(snackbar.message);
    }
  }, [snackbar]);

  if (!snackbar) {
    return null;
  }
  const {message, isError, action} = snackbar;

  function handleAction() {
    // A second tap can arrive before the dismissal is rendered.
    if (getState() === snackbar) {
      dismissSnackbar();
      action.onPress();
    }
  }

  return (
    <View
      role="status"
      style={[styles.snackbar, {backgroundColor: colors.bar}]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'onBarWarning' : 'onBarSuccess'}
      />
      <Text variant="bodyMedium" color="onBar" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={handleAction}>
          <Text variant="bodyStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    minHeight: 60,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    boxShadow: '0 4px 16px rgba(20, 21, 30, 0.3)',
  },
  message: {flex: 1, paddingVertical: 10},
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: -16,
    paddingHorizontal: 16,
  },
});
