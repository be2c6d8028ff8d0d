import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the button role that dims while pressed. */
export default function Touchable({style, ...props}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
