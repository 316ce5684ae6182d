import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from the device. Each entry point passes its own implementation.
 *
 * @typedef {object} Services
 * @property {object} storage AsyncStorage: getItem, getAllKeys and an atomic setMany.
 * @property {PhotoPicker} photoPicker
 * @property {PhotoFiles} photoFiles
 * @property {CacheFiles} cacheFiles
 * @property {Archive} archive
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
 * @property {() => Promise<number>} getTotalBytes
 * @property {(path: string, cachePath: string) => Promise<void>} copyToCache
 * @property {(cachePath: string, path: string) => Promise<void>} moveFromCache
 *
 * @typedef {object} CacheFiles Every `cachePath` is relative to the cache directory. A file's
 *   directory must exist before the file is written.
 * @property {(cachePath: string) => Promise<void>} createDirectory Also creates its parents.
 * @property {(cachePath: string, text: string) => Promise<void>} writeText
 * @property {(cachePath: string) => Promise<string>} readText
 * @property {(cachePath: string) => Promise<void>} deleteEntry Deletes a file or a whole directory.
 *
 * @typedef {object} Archive Paths are cache paths, and `options` are those of mapInBatches.
 * @property {(directory: string, zipPath: string, options: object) => Promise<void>} createZip
 * @property {(zipPath: string) => Promise<{ path: string, size: number }[]>} listEntries `size` is
 *   the uncompressed size in bytes.
 * @property {(zipPath: string, directory: string, options: object) => Promise<void>} extractZip
 *
 * @typedef {object} DocumentPicker
 * @property {() => Promise<PickedFile | null>} pickFile Resolves to null when cancelled.
 * @property {(file: PickedFile) => Promise<string>} readText The result contains U+FFFD if the
 *   file is not valid UTF-8.
 * @property {(file: PickedFile, cachePath: string) => Promise<void>} copyToCache A PickedFile can
 *   be read or copied only once.
 * @property {(cachePath: string, mimeType: string) => Promise<boolean>} saveFile Saves a copy where
 *   the user chooses. Resolves to false when cancelled.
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
