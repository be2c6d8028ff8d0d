import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {FONTS} from '../../theme/tokens';
import StallIllustration from '../common/StallIllustration';
import Text from '../common/Text';

const MIN_HEIGHT_FOR_ILLUSTRATION = 700;
const MIN_HEIGHT_FOR_CENTERING = 1000;

/** The illustration is left out where it would push the form's buttons off the screen. */
export default function SignInHero({title, message}) {
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasIllustration =
    height >= MIN_HEIGHT_FOR_ILLUSTRATION && !isKeyboardVisible;
  const isCentered = height >= MIN_HEIGHT_FOR_CENTERING;
  return (
    <View
      style={[
        styles.hero,
        hasIllustration && styles.illustrated,
        isCentered && styles.centered,
      ]}>
      {hasIllustration && <StallIllustration />}
      <View style={styles.text}>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text
          variant="title"
          color="textSecondary"
          align="center"
          style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {paddingBottom: 8, alignItems: 'center', gap: 20},
  illustrated: {paddingTop: 16, paddingBottom: 16},
  centered: {marginTop: 'auto'},
  text: {gap: 6},
  message: {fontFamily: FONTS.medium},
});
