import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {useTheme} from 'react-native-paper';

/** A decorative Material Design icon. `color` is a key of the theme's colours. */
export default function Icon({name, size = 22, color = 'text'}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
