import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSyncIndicator} from '../../hooks/useSyncIndicator';
import {ROUTES} from '../../navigation/routes';
import IconButton from '../common/IconButton';

/** The sync status as an icon that opens Settings. `color` is a key of the theme's colours. */
export default function SyncStatusButton({color}) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {icon, label} = useSyncIndicator();
  return (
    <IconButton
      icon={icon}
      color={color}
      label={t('syncStatusButton', {status: label})}
      onPress={() => navigation.navigate(ROUTES.settings)}
    />
  );
}
