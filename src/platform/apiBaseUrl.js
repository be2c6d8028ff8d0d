import Config from 'react-native-config';

// From .env.phone.debug or .env.phone.release. The Gradle and Xcode release
// builds fail unless it is an https URL.
export const apiBaseUrl = Config.API_BASE_URL;
