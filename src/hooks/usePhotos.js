import {useMutation} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/ConfirmContext';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useSnackbar} from '../context/SnackbarContext';
import {PhotoError} from '../domain/photo';

/** The photo's URI, or null while this phone lacks it. Reads memory only, so it suits list cells. */
export function usePhotoUri(photoId) {
  const {photos} = useSession();
  return useSyncExternalStore(photos.subscribe, () => photos.getUri(photoId));
}

/**
 * A mutation that takes 'camera' or 'library', and explains a failure to the vendor.
 *
 * @param {'product'|'receipt'} kind
 * @param {(photoId: string) => void} onAdded
 */
export function useAddPhoto(kind, onAdded) {
  const {t} = useTranslation('photos');
  const {photoPicker} = useServices();
  const {photos} = useSession();
  const {showSnackbar} = useSnackbar();
  const confirm = useConfirm();

  function handleSuccess(photoId, source) {
    if (photoId) {
      onAdded(photoId);
    } else if (source === 'camera' && !photoPicker.reportsCameraDenial) {
      showSnackbar({
        message: t('cameraHint'),
        isError: true,
        action: {
          label: t('howToAllow'),
          onPress: () => explainFailure('permissionDenied'),
        },
      });
    }
  }

  async function explainFailure(code) {
    const dialog = {
      title: t(`errors.${code}.title`),
      message: t(`errors.${code}.message`),
    };
    if (code !== 'permissionDenied') {
      await confirm({...dialog, cancelLabel: null});
    } else if (await confirm({...dialog, confirmLabel: t('openSettings')})) {
      await photoPicker.openSettings();
    }
  }

  return useMutation({
    mutationFn: source => photos.addPhoto(source, kind),
    onSuccess: handleSuccess,
    // Returning the promise would keep the button busy until the dialog closes.
    onError: error => {
      explainFailure(error instanceof PhotoError ? error.code : 'pickFailed');
    },
  });
}
