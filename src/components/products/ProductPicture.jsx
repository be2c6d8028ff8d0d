import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {getInitials} from '../../domain/text';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Thumbnail from '../photos/Thumbnail';

function getTint(id, tints) {
  const hash = Array.from(id ?? '').reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return tints[hash % tints.length];
}

/**
 * A product's photo, else its icon, else its initials: a rounded square of `size`, unless `style`
 * reshapes it.
 *
 * @param {{product: {id?: string, name: string, iconName?: string, photoId?: string}}} props
 */
export default function ProductPicture({product, size = 44, style}) {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.picture,
        {
          width: size,
          height: size,
          borderRadius: size * 0.26,
          backgroundColor: getTint(product.id, colors.tileTints),
        },
        style,
      ]}>
      <Thumbnail photoId={product.photoId}>
        {product.iconName ? (
          <Icon name={product.iconName} size={size * 0.54} />
        ) : (
          <Text
            variant="title"
            allowFontScaling={false}
            style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
            {getInitials(product.name)}
          </Text>
        )}
      </Thumbnail>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
