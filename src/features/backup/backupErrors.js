/** The picked file is not a zip file, or is a truncated or corrupt one. */
export class UnreadableZipError extends Error {}

/** The picked zip file has no manifest. */
export class MissingManifestError extends Error {}

/** The backup contains an invalid entry or record. */
export class InvalidBackupError extends Error {}

export class FreeSpaceError extends Error {
  constructor(missingBytes) {
    super(`The operation needs ${missingBytes} more bytes of free space`);
    this.missingBytes = missingBytes;
  }
}
