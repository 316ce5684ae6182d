import { unzipSync, Zip, ZipDeflate } from 'fflate';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { mapInBatches } from '../../src/utils/mapInBatches';

const ENTRIES_PER_PASS = 10;

function concatenateBytes(parts) {
  const bytes = new Uint8Array(sumBy(parts, 'length'));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Implements the Archive service on the `cache` of createCacheFiles. */
export function createArchive(cache) {
  async function createZip(directory, zipPath, options) {
    const parts = [];
    const zip = new Zip((error, part) => {
      if (error) {
        throw error;
      }
      parts.push(part);
    });
    function addFile(path) {
      const entry = new ZipDeflate(path.slice(directory.length + 1), { level: 1 });
      zip.add(entry);
      entry.push(cache.get(path), true);
    }
    const paths = [...cache.keys()].filter((path) => path.startsWith(`${directory}/`));
    await mapInBatches(paths, addFile, options);
    zip.end();
    cache.set(zipPath, concatenateBytes(parts));
  }

  async function listEntries(zipPath) {
    const entries = [];
    unzipSync(cache.get(zipPath), {
      filter({ name, originalSize }) {
        entries.push({ path: name, size: originalSize });
        return false;
      },
    });
    return entries;
  }

  async function extractZip(zipPath, directory, options) {
    function extractFiles(paths) {
      const files = unzipSync(cache.get(zipPath), { filter: ({ name }) => paths.includes(name) });
      paths.forEach((path) => cache.set(`${directory}/${path}`, files[path]));
    }
    const entryPaths = (await listEntries(zipPath)).map((entry) => entry.path);
    await mapInBatches(chunk(entryPaths, ENTRIES_PER_PASS), extractFiles, options);
  }

  return { createZip, listEntries, extractZip };
}
