import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import {SCREEN_MARGIN} from '../../theme/tokens';
import Notice from '../common/Notice';

/** Offers to end an active event whose last day is before `day`. */
export default function OverdueEventNotice({event, day}) {
  const {t} = useTranslation('selling', {keyPrefix: 'today'});
  const navigation = useNavigation();
  const {formatShortDate} = useFormatter();
  const lastDay = event.endDate ?? event.date;

  return (
    lastDay < day && (
      <View style={styles.container}>
        <Notice
          icon="calendar-alert"
          message={t('overdue', {date: formatShortDate(lastDay)})}
          action={{
            label: t('endEvent'),
            onPress: () =>
              navigation.navigate(ROUTES.eventEnd, {eventId: event.id}),
          }}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});
