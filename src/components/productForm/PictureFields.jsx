import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../common/Button';
import ProductPhotoField from '../photos/ProductPhotoField';
import ProductPicture from '../products/ProductPicture';
import IconSheet from './IconSheet';

const PLACEHOLDER_ICON = 'tag-outline';

/** The product form's picture, and the buttons that set its `iconName` and `photoId`. */
export default function PictureFields({productId}) {
  const {t} = useTranslation('products', {keyPrefix: 'iconPicker'});
  const {values, setValues} = useFormikContext();
  const [isChoosingIcon, setIsChoosingIcon] = useState(false);
  const {name, iconName, photoId} = values;

  // A photo is drawn instead of an icon, so keeping it would hide the choice.
  function handleSelectIcon(nextIconName) {
    setValues({...values, iconName: nextIconName, photoId: null});
  }

  return (
    <View style={styles.row}>
      <ProductPhotoField>
        <ProductPicture
          size={72}
          product={{
            id: productId,
            name,
            iconName: iconName ?? (name.trim() ? null : PLACEHOLDER_ICON),
            photoId,
          }}
        />
      </ProductPhotoField>
      <Button
        variant="outline"
        isCompact
        icon="shape-outline"
        label={t('open')}
        onPress={() => setIsChoosingIcon(true)}
      />
      {isChoosingIcon && (
        <IconSheet
          value={iconName}
          subtitle={photoId && t('replacesPhoto')}
          onSelect={handleSelectIcon}
          onClose={() => setIsChoosingIcon(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12},
});
