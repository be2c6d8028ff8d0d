import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddPhoto, usePhotoUri} from '../../hooks/usePhotos';
import OptionsSheet from '../common/OptionsSheet';
import PhotoViewer from './PhotoViewer';

/**
 * Edits the form's `photoId`: the options sheet and the viewer, around controls that `children`
 * draws from `{photoId, isAvailable, isAdding, openOptions, openViewer}`.
 *
 * @param {{kind: 'product'|'receipt', children: Function}} props
 */
export default function PhotoField({kind, children}) {
  const {t} = useTranslation('photos');
  const {values, setFieldValue} = useFormikContext();
  const [openModal, setOpenModal] = useState(null);
  const {photoId} = values;
  const uri = usePhotoUri(photoId);
  const addPhoto = useAddPhoto(kind, id => setFieldValue('photoId', id));
  const title = t(`${kind}.title`);
  const openViewer = () => setOpenModal('viewer');
  const handleClose = () => setOpenModal(null);

  const options = [
    uri && {label: t('view'), icon: 'fullscreen', onPress: openViewer},
    {
      label: t(photoId ? 'takeAnother' : 'take'),
      icon: 'camera-outline',
      onPress: () => addPhoto.mutate('camera'),
    },
    {
      label: t('choose'),
      icon: 'image-outline',
      onPress: () => addPhoto.mutate('library'),
    },
    photoId && {
      label: t('remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setFieldValue('photoId', null),
    },
  ];

  return (
    <>
      {children({
        photoId,
        isAvailable: Boolean(uri),
        isAdding: addPhoto.isPending,
        openOptions: () => setOpenModal('options'),
        openViewer,
      })}
      {openModal === 'options' && (
        <OptionsSheet
          title={title}
          subtitle={photoId && !uri ? t('missing') : undefined}
          options={options}
          onClose={handleClose}
        />
      )}
      {openModal === 'viewer' && (
        <PhotoViewer uri={uri} title={title} onClose={handleClose} />
      )}
    </>
  );
}
