import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DatePicker from './DatePicker';
import { deviceStorage } from './deviceStorage';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';

/** @type {import('../ServicesContext').Services} */
export const nativeServices = {
  // The default export's setMany is not atomic on iOS.
  storage: createAsyncStorage('flipsleeve'),
  photoPicker,
  photoFiles,
  deviceStorage,
  systemSettings: { open: () => Linking.openSettings() },
  DatePicker,
  SafeAreaProvider,
};
