import {useTranslation} from 'react-i18next';
import {formatCountdown} from '../../domain/signIn';
import Notice from '../common/Notice';

// Not the negative tone: that is an alert, which a screen reader would repeat every second.
export default function CodeLockNotice({remainingSeconds}) {
  const {t} = useTranslation('account');
  return (
    <Notice
      icon="lock-clock"
      message={t('code.locked', {countdown: formatCountdown(remainingSeconds)})}
    />
  );
}
