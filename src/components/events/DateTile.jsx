import {format} from 'date-fns';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {parseCalendarDate} from '../../domain/dates';
import {RADII} from '../../theme/tokens';
import Text from '../common/Text';

/** The month and day of a YYYY-MM-DD date, at the start of a row. */
export default function DateTile({date}) {
  const {colors} = useTheme();
  const localDate = parseCalendarDate(date);
  return (
    <View style={[styles.tile, {backgroundColor: colors.surfaceVariant}]}>
      <Text variant="badge" color="textSecondary">
        {format(localDate, 'MMM')}
      </Text>
      <Text variant="title" style={styles.day}>
        {format(localDate, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 4,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {lineHeight: 21},
});
