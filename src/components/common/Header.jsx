import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';
import IconButton from './IconButton';
import Text from './Text';

const NAVIGATION_ICONS = {back: 'arrow-left', close: 'close'};

/**
 * `type` is 'tab' for a large title, or 'back' or 'close' for a screen above the tabs.
 * `actions` are IconButton props; falsy entries are skipped.
 */
export default function Header({title, type = 'back', actions = []}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTab = type === 'tab';

  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon={NAVIGATION_ICONS[type]}
          label={t(type)}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role={title ? 'heading' : undefined}
        variant={isTab ? 'headline' : 'title'}
        numberOfLines={1}
        style={[styles.title, isTab && styles.tabTitle]}>
        {title}
      </Text>
      {actions.filter(Boolean).map(action => (
        <IconButton key={action.icon} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    alignSelf: 'center',
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1, marginLeft: 6},
  tabTitle: {marginLeft: SCREEN_MARGIN - 6},
});
