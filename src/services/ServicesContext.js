import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from the device. Each entry point passes its own implementation.
 *
 * @typedef {object} Services
 * @property {object} storage AsyncStorage: getItem, getAllKeys and an atomic setMany.
 * @property {PhotoPicker} photoPicker
 * @property {PhotoFiles} photoFiles
 * @property {DeviceStorage} deviceStorage
 * @property {DocumentPicker} documentPicker
 * @property {{ shareTextFile: (file: object) => Promise<void> }} fileSharing Opens the share sheet.
 * @property {{ track: (name: string) => void, clearQueue: () => void }} analytics
 * @property {{ open: () => Promise<void> }} systemSettings Opens the app's page in Settings.
 * @property {React.ComponentType} DatePicker Props: isVisible, title, date, maximumDate,
 *   onSelect(date) and onCancel. All dates are Date objects.
 * @property {React.ComponentType} SafeAreaProvider
 *
 * @typedef {object} PhotoPicker
 * @property {() => Promise<PickResult>} takePhoto
 * @property {() => Promise<PickResult>} choosePhoto
 *
 * @typedef {{ status: 'picked', uri: string } | { status: 'cancelled' | 'denied' | 'unavailable' }} PickResult
 *
 * @typedef {object} PhotoFiles Every `path` is relative to the documents directory.
 * @property {(sourceUri: string, path: string, maxEdge: number) => Promise<void>} writeResizedJpeg
 *   Writes an upright JPEG without metadata, scaled down to `maxEdge` pixels and never enlarged.
 * @property {(path: string) => string} getUri
 * @property {(path: string) => Promise<boolean>} hasFile
 * @property {(path: string) => Promise<void>} deleteFile Resolves if the file is missing.
 * @property {() => Promise<string[]>} listFiles
 *
 * @typedef {object} DocumentPicker
 * @property {() => Promise<PickedFile | null>} pickFile Resolves to null when cancelled.
 * @property {(file: PickedFile) => Promise<string>} readText Invalid UTF-8 becomes U+FFFD.
 *
 * @typedef {{ name: string | null, size: number | null, uri: string }} PickedFile
 *
 * @typedef {object} DeviceStorage
 * @property {() => Promise<void>} prepareDirectories Creates the photo and database directories
 *   and excludes them from cloud backup.
 * @property {() => Promise<void>} deleteTemporaryFiles Deletes picker copies and shared files.
 * @property {() => Promise<number>} getFreeBytes
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
