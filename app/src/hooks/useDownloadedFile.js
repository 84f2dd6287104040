import { useEffect, useState } from 'react';
import { filesApi } from '../api/files';
import { getDevice } from '../services/device';
import { isConnectionError } from '../utils/errors';
import { useResyncEffect } from './useResyncEffect';

/**
 * Downloads a file and returns `{data, error, refresh}`, where `data` is `{uri, name, mime}`.
 * A secure file is deleted on unmount. Others stay until the next start, since an app that one was
 * shared with may still be reading it.
 */
export function useDownloadedFile({ id, path, name, mime }, { unlockToken, isSecure } = {}) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    const download = filesApi.downloadFile({ id, path, name, mime, unlockToken }).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    download.then((outcome) => isMounted && setResult(outcome));
    return () => {
      isMounted = false;
      if (isSecure)
        download.then(({ data }) => data && getDevice().downloads.deleteDownload(data.uri));
    };
  }, [id, path, name, mime, unlockToken, isSecure, attemptCount]);

  function refresh() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  useResyncEffect(() => isConnectionError(result.error) && refresh());

  return { ...result, refresh };
}
