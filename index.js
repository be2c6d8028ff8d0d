// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {createDatabase} from './src/database/createDatabase';
import {apiBaseUrl} from './src/platform/apiBaseUrl';
import {datePicker} from './src/platform/datePicker';
import {deviceLocale} from './src/platform/deviceLocale';
import {exportFiles} from './src/platform/exportFiles';
import {filePicker} from './src/platform/filePicker';
import {haptics} from './src/platform/haptics';
import {keepAwake} from './src/platform/keepAwake';
import {networkMonitor} from './src/platform/networkMonitor';
import {photoFiles} from './src/platform/photoFiles';
import {photoPicker} from './src/platform/photoPicker';
import {sessionStore} from './src/platform/sessionStore';
import {settingsStore} from './src/platform/settingsStore';
import {openSqliteDriver} from './src/platform/sqliteDriver';

const services = {
  apiBaseUrl,
  database: createDatabase(openSqliteDriver),
  datePicker,
  deviceLocale,
  exportFiles,
  filePicker,
  haptics,
  keepAwake,
  networkMonitor,
  photoFiles,
  photoPicker,
  sessionStore,
  settingsStore,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
