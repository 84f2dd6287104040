import { MAX_FILE_BYTES, MAX_FILES_PER_ITEM, MEGABYTE } from './limits.js';

export const FILE_SIZE_MESSAGE = `Each file can be at most ${MAX_FILE_BYTES / MEGABYTE} MB`;
export const FILE_COUNT_MESSAGE = `You can attach at most ${MAX_FILES_PER_ITEM} files`;

/** Splits `pickedFiles` into those that fit beside `attachedCount` others, and the first reason for a refusal. */
export function filterAttachableFiles(pickedFiles, attachedCount) {
  const oversizeFile = pickedFiles.find((file) => file.sizeBytes > MAX_FILE_BYTES);
  const filesWithinSize = pickedFiles.filter((file) => file.sizeBytes <= MAX_FILE_BYTES);
  const acceptedFiles = filesWithinSize.slice(0, Math.max(0, MAX_FILES_PER_ITEM - attachedCount));
  if (oversizeFile) {
    return { acceptedFiles, error: `${oversizeFile.name} is too large. ${FILE_SIZE_MESSAGE}.` };
  }
  const isOverCount = acceptedFiles.length < filesWithinSize.length;
  return { acceptedFiles, error: isOverCount ? FILE_COUNT_MESSAGE : null };
}
