import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import {FONTS, MAX_CONTENT_WIDTH, RADII} from '../theme/tokens';
import {ROUTES} from './routes';

const TAB_ICONS = {
  [ROUTES.today]: 'storefront-outline',
  [ROUTES.products]: 'tag-outline',
  [ROUTES.events]: 'calendar-blank-outline',
  [ROUTES.reports]: 'chart-line',
  [ROUTES.settings]: 'cog-outline',
};

export default function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(route.name)}>
              <View
                style={[
                  styles.indicator,
                  {
                    backgroundColor: isSelected
                      ? colors.primaryContainer
                      : colors.surface,
                  },
                ]}>
                <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
              </View>
              <Text
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={!isSelected && styles.inactiveLabel}>
                {t(`tabs.${route.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {flex: 1, paddingVertical: 6, alignItems: 'center', gap: 2},
  indicator: {
    width: 56,
    height: 30,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inactiveLabel: {fontFamily: FONTS.semiBold},
});
