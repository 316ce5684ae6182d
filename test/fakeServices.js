import mapValues from 'lodash/mapValues';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createArchive } from '../dev/services/archive';
import { createFakeAnalytics } from './fakeAnalytics';
import { createFakeCacheFiles } from './fakeCacheFiles';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakeStorage } from './fakeStorage';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const FakeSafeAreaProvider = (props) => (
  <SafeAreaProvider initialMetrics={WINDOW_METRICS} {...props} />
);

const FakeDatePicker = ({ isVisible, onSelect }) =>
  isVisible && <View testID="date-picker" onSelect={onSelect} />;

/** @returns {import('../src/services/ServicesContext').Services} */
export function createFakeServices() {
  const cacheFiles = createFakeCacheFiles();
  return {
    storage: createFakeStorage(),
    photoPicker: {
      takePhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///cache/camera.jpg' })),
      choosePhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///cache/library.png' })),
    },
    photoFiles: createFakePhotoFiles(cacheFiles),
    cacheFiles,
    archive: mapValues(createArchive(cacheFiles.files), (method) => jest.fn(method)),
    deviceStorage: {
      prepareDirectories: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(async () => cacheFiles.files.clear()),
      getFreeBytes: jest.fn(async () => 2 ** 33),
    },
    documentPicker: createFakeDocumentPicker(cacheFiles),
    fileSharing: { shareTextFile: jest.fn(async () => {}) },
    analytics: createFakeAnalytics(),
    systemSettings: { open: jest.fn(async () => {}) },
    DatePicker: FakeDatePicker,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
