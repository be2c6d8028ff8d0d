import {NavigationContainer} from '@react-navigation/native';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider, Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import AdoptedCurrencyDialog from './components/account/AdoptedCurrencyDialog';
import CrashFallback from './components/app/CrashFallback';
import DatabaseProvider from './components/app/DatabaseProvider';
import SessionProvider from './components/app/SessionProvider';
import CartProvider from './components/cart/CartProvider';
import ConfirmProvider from './components/common/ConfirmProvider';
import {ServicesContext} from './context/ServicesContext';
import {createSnackbarStore, SnackbarContext} from './context/SnackbarContext';
import {i18n} from './i18n';
import RootStack from './navigation/RootStack';
import {DARK_THEMES, LIGHT_THEMES} from './theme/themes';

const DOCUMENT_TITLE = {enabled: false};

function Navigation({theme}) {
  const [snackbarStore] = useState(createSnackbarStore);
  return (
    <SnackbarContext value={snackbarStore}>
      <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
        <CartProvider>
          <ConfirmProvider>
            {/* Sheets render here, inside the providers above. Confirmations render over them. */}
            <Portal.Host>
              <RootStack />
              <AdoptedCurrencyDialog />
            </Portal.Host>
          </ConfirmProvider>
        </CartProvider>
      </NavigationContainer>
    </SnackbarContext>
  );
}

/** @param {{services: object}} props The platform services; see docs/architecture.md. */
export default function App({services}) {
  const isDark = useColorScheme() === 'dark';
  const themes = isDark ? DARK_THEMES : LIGHT_THEMES;
  const {Host: DatePickerHost} = services.datePicker;

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: themes.paper.colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <PaperProvider theme={themes.paper}>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <SessionProvider>
                  <DatabaseProvider>
                    <Navigation theme={themes.navigation} />
                  </DatabaseProvider>
                </SessionProvider>
              </ErrorBoundary>
              <DatePickerHost />
            </PaperProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
