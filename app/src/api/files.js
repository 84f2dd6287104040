import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { REQUEST_TIMEOUT_MS } from '@intray/rules/limits.js';
import { getDevice } from '../services/device';
import { AppError, createConnectionError } from '../utils/errors';
import { createResponseError, getAuthorizationHeaders, http } from './client';

export const filesApi = {
  /** Uploads a file from the device's picker. `onProgress` gets a fraction from 0 to 1. */
  async uploadFile(localFile, { path = '/files', params, onProgress } = {}) {
    const part = await getDevice().filePicker.getUploadPart(localFile);
    if (!part) {
      throw new AppError({
        message: `${localFile.name} is no longer on this device. Attach it again.`,
      });
    }
    const form = new FormData();
    form.append('name', localFile.name);
    form.append('file', part);

    return runWithStallTimeout(({ signal, resetTimeout }) =>
      http.post(path, form, {
        params,
        signal,
        timeout: 0,
        // Without it axios sends a URL-encoded content type, which Android refuses for a form.
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress({ progress = 0 }) {
          resetTimeout();
          onProgress?.(progress);
        },
      }),
    );
  },

  /**
   * Downloads the file `id`, or whatever `path` and `params` return, to the device's cache.
   * Resolves to `{uri, name, mime}`. A secure file needs `unlockToken`.
   */
  async downloadFile({ id, path = `/files/${id}`, params, name, mime, unlockToken }) {
    const url = http.getUri({ url: path, params });
    const headers = {
      ...getAuthorizationHeaders(),
      ...(unlockToken && { 'X-Unlock-Token': unlockToken }),
    };
    const uri = await runWithStallTimeout(({ signal, resetTimeout }) =>
      getDevice().downloads.downloadFile({ url, headers, name, signal, onProgress: resetTimeout }),
    ).catch(throwDownloadError);
    return { uri, name, mime };
  },
};

// A transfer may take any time, but is aborted after REQUEST_TIMEOUT_MS without progress.
async function runWithStallTimeout(transfer) {
  const controller = new AbortController();
  let timer;
  function resetTimeout() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  resetTimeout();
  try {
    return await transfer({ signal: controller.signal, resetTimeout });
  } finally {
    clearTimeout(timer);
  }
}

function throwDownloadError({ status }) {
  if (!status) throw createConnectionError();
  const notFoundBody = { code: ERROR_CODES.notFound, message: 'This file is no longer available' };
  throw createResponseError(status, status === 404 ? notFoundBody : null);
}
