import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {usePhotoUri} from '../../hooks/usePhotos';

/** Covers its parent with a photo. Shows `children` if the photo is absent or cannot be decoded. */
export default function Thumbnail({photoId, children}) {
  const uri = usePhotoUri(photoId);
  // A URI and not a flag, because a recycled list cell keeps its state.
  const [failedUri, setFailedUri] = useState(null);

  if (!uri || uri === failedUri) {
    return children;
  }
  return (
    <Image
      // A reused native view would show its previous photo until this one is decoded.
      key={uri}
      source={{uri}}
      resizeMode="cover"
      resizeMethod="resize"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
