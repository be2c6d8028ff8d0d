import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import Button from './Button';
import IconTile from './IconTile';
import StallIllustration from './StallIllustration';
import Text from './Text';

/**
 * Says why there is nothing to show, and what to do next. Without an `icon` it draws the stall.
 * It fills and scrolls within its parent; set `isInline` inside content that already scrolls.
 * `action` and `secondaryAction` are Button props.
 */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isInline = false,
}) {
  const isShortWindow = useIsShortWindow();
  const isSmall = isInline || isShortWindow;

  const content = (
    <View style={[styles.content, isSmall && styles.smallContent]}>
      <View style={[styles.picture, isSmall && styles.smallPicture]}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={isSmall ? 64 : 96} />
        ) : (
          <StallIllustration width={isSmall ? 96 : 160} />
        )}
      </View>
      <Text
        role="heading"
        variant={isSmall ? 'title' : 'subheadline'}
        align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && (
        <Button variant="text" isCompact {...secondaryAction} />
      )}
    </View>
  );

  return isInline ? (
    content
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1, justifyContent: 'center'},
  content: {
    width: '100%',
    maxWidth: 390,
    alignSelf: 'center',
    padding: 40,
    gap: 6,
  },
  smallContent: {padding: 16},
  picture: {alignItems: 'center', marginBottom: 12},
  smallPicture: {marginBottom: 4},
  action: {marginTop: 12},
});
