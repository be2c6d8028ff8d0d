import {useTranslation} from 'react-i18next';
import IconTile from '../common/IconTile';
import ProductPicture from '../products/ProductPicture';
import {CUSTOM_LINE_ICON, getLineName} from './saleLabels';

export default function LinePicture({line}) {
  const {t} = useTranslation('selling');
  return line.productId ? (
    <ProductPicture
      product={{...line, id: line.productId, name: getLineName(line, t)}}
    />
  ) : (
    <IconTile icon={CUSTOM_LINE_ICON} tone="neutral" />
  );
}
