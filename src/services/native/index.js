import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { analyticsUrl } from '../../../app.json';
import { createAnalytics } from '../analytics';
import { archive } from './archive';
import { cacheFiles } from './cacheFiles';
import DatePicker from './DatePicker';
import { deviceStorage } from './deviceStorage';
import { documentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';

/** @type {import('../ServicesContext').Services} */
export const nativeServices = {
  // The default export's setMany is not atomic on iOS.
  storage: createAsyncStorage('flipsleeve'),
  photoPicker,
  photoFiles,
  cacheFiles,
  archive,
  deviceStorage,
  documentPicker,
  fileSharing,
  analytics: createAnalytics(analyticsUrl),
  systemSettings: { open: () => Linking.openSettings() },
  DatePicker,
  SafeAreaProvider,
};
