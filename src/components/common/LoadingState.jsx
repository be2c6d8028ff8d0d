import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';

// Local reads finish sooner than this, so they never flash a spinner.
const SPINNER_DELAY_MS = 400;

export default function LoadingState() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsSpinnerVisible(true),
      SPINNER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator
          aria-label={t('loading')}
          size={32}
          color={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
