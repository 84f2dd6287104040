import { readdir } from 'node:fs/promises';

export async function countStoredFiles(server) {
  const entries = await readdir(server.env.FILES_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
