import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns the image URI for `path`, or null if `path` is null or its file is missing. The file is
 * assumed to exist until the check fails, so that a list does not flash placeholders.
 */
export function usePhotoUri(path) {
  const { photoFiles } = useServices();
  const [missingPath, setMissingPath] = useState(null);

  useEffect(() => {
    if (path !== null) {
      photoFiles.hasFile(path).then((hasFile) => hasFile || setMissingPath(path), noop);
    }
  }, [photoFiles, path]);

  return path === null || path === missingPath ? null : photoFiles.getUri(path);
}
