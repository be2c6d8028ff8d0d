import {useTranslation} from 'react-i18next';
import Card from '../common/Card';
import Text from '../common/Text';

export default function EventNotes({notes}) {
  const {t} = useTranslation('events');
  return (
    notes !== null && (
      <Card>
        <Text role="heading" variant="bodyStrong">
          {t('detail.notes')}
        </Text>
        <Text selectable>{notes}</Text>
      </Card>
    )
  );
}
