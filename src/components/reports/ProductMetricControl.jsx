import {useTranslation} from 'react-i18next';
import SegmentedControl from '../common/SegmentedControl';

const METRICS = ['quantity', 'profit'];

export default function ProductMetricControl({metric, onChange}) {
  const {t} = useTranslation('reports', {keyPrefix: 'products'});
  return (
    <SegmentedControl
      label={t('rankBy')}
      options={METRICS.map(value => ({value, label: t(`metrics.${value}`)}))}
      value={metric}
      onChange={onChange}
    />
  );
}
