import { readDir, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes each file or directory in `directoryPath` for which `isMatch({ name })` is true. */
export async function deleteMatchingEntries(directoryPath, isMatch) {
  const entries = await readDir(directoryPath);
  await Promise.all(entries.filter(isMatch).map(({ path }) => unlink(path)));
}
