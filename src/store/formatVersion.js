/** The version of the stored data. Raising it requires an entry in `migrations`. */
export const FORMAT_VERSION = 1;

/** redux-persist migrations, keyed by the version that each one produces. */
export const migrations = {};

/** Thrown for data that a later release wrote. This release must not change such data. */
export class NewerFormatError extends Error {}

export function assertReadableVersion(version) {
  if (!Number.isInteger(version) || version < 1) {
    throw new Error(`Format version must be a positive integer, received ${version}`);
  }
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`Format version ${version} is newer than ${FORMAT_VERSION}`);
  }
}
