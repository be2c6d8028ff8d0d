import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';
import {useRegisterModal} from '../../hooks/useModals';
import {RADII} from '../../theme/tokens';
import Button from './Button';
import Text from './Text';

/**
 * A dialog, open while it is mounted. `actions` are Button props, stacked from top to bottom;
 * falsy entries are skipped. For a yes-or-no question, use `useConfirm`.
 */
export default function Dialog({title, message, actions, onDismiss, children}) {
  useRegisterModal();
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.container}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="subheadline">
              {title}
            </Text>
            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.filter(Boolean).map(action => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    marginHorizontal: 0,
    marginVertical: 0,
    alignSelf: 'center',
    borderRadius: RADII.sheet,
  },
  container: {flexShrink: 1},
  content: {paddingHorizontal: 24, paddingBottom: 16, gap: 8},
  actions: {marginTop: 12, gap: 8},
});
