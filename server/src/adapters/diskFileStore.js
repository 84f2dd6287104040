import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export function createDiskFileStore(rootDirectory) {
  const getPath = (storageKey) => join(rootDirectory, storageKey.slice(0, 2), storageKey);

  return {
    /** Resolves once `content`, an async iterable of Buffers, is durable on disk. */
    async writeFile(storageKey, content) {
      const path = getPath(storageKey);
      const createdDirectory = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      if (createdDirectory) await syncDirectory(rootDirectory);
      try {
        await writeFile(path, content, { flag: 'wx', mode: 0o600, flush: true });
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
      await syncDirectory(dirname(path));
    },

    async openFile(storageKey) {
      const handle = await open(getPath(storageKey));
      return handle.createReadStream();
    },

    deleteFile: (storageKey) => rm(getPath(storageKey), { force: true }),
  };
}

// Flushing a file does not flush its directory entry, so a power cut could still lose it.
async function syncDirectory(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}
