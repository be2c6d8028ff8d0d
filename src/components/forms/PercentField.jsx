import {useTranslation} from 'react-i18next';
import Text from '../common/Text';
import TextField from './TextField';

export default function PercentField(props) {
  const {t} = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      right={
        <Text aria-hidden variant="input">
          {t('percentSign')}
        </Text>
      }
      {...props}
    />
  );
}
