import { MAX_INLINE_PHOTO_BYTES } from '@intray/rules/reports/limits.js';
import { isDisplayableImage } from './fileTypes';

/** Returns the photos among `files` that are downloaded without a tap, within a total size. */
export function selectInlinePhotos(files) {
  const photos = [];
  let totalBytes = 0;
  for (const file of files.filter(isDisplayableImage)) {
    if (totalBytes + file.sizeBytes > MAX_INLINE_PHOTO_BYTES) continue;
    totalBytes += file.sizeBytes;
    photos.push(file);
  }
  return photos;
}
