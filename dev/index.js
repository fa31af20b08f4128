import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each half imports modules that throw on the other's platform, so only one may be evaluated.
const DevApp = Platform.OS === 'web' ? require('./browser/BrowserApp').BrowserApp : require('./PhoneApp').PhoneApp;

registerRootComponent(DevApp);
