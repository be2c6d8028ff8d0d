import {useTranslation} from 'react-i18next';
import Button from '../common/Button';
import Touchable from '../common/Touchable';
import PhotoField from './PhotoField';

/** The Photo button, after the product's picture (`children`), which opens its photo. */
export default function ProductPhotoField({children}) {
  const {t} = useTranslation('photos');
  return (
    <PhotoField kind="product">
      {({isAvailable, isAdding, openOptions, openViewer}) => (
        <>
          {isAvailable ? (
            <Touchable aria-label={t('view')} onPress={openViewer}>
              {children}
            </Touchable>
          ) : (
            children
          )}
          <Button
            variant="outline"
            isCompact
            icon="camera-outline"
            label={t('product.open')}
            isLoading={isAdding}
            onPress={openOptions}
          />
        </>
      )}
    </PhotoField>
  );
}
