import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import PhotoField from './PhotoField';
import Thumbnail from './Thumbnail';

function ReceiptCard({photoId, isAvailable, openOptions, openViewer}) {
  const {t} = useTranslation('photos');
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      <ListRow
        left={
          <View
            aria-hidden
            style={[styles.picture, {backgroundColor: colors.surfaceVariant}]}>
            <Thumbnail photoId={photoId}>
              <Icon name="receipt-text-outline" color="textSecondary" />
            </Thumbnail>
          </View>
        }
        title={t('receipt.title')}
        subtitle={t(isAvailable ? 'receipt.tapToView' : 'missing')}
        onPress={isAvailable ? openViewer : undefined}
        style={styles.row}
      />
      <IconButton
        icon="dots-vertical"
        label={t('receipt.options')}
        onPress={openOptions}
      />
    </Card>
  );
}

/** The expense form's `photoId`. */
export default function ReceiptPhotoField() {
  const {t} = useTranslation('photos');
  return (
    <PhotoField kind="receipt">
      {field =>
        field.photoId && !field.isAdding ? (
          <ReceiptCard {...field} />
        ) : (
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('receipt.add')}
            isLoading={field.isAdding}
            onPress={field.openOptions}
          />
        )
      }
    </PhotoField>
  );
}

const styles = StyleSheet.create({
  card: {padding: 4, gap: 0, flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1, paddingHorizontal: 6, paddingVertical: 6},
  picture: {
    width: 56,
    height: 56,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
