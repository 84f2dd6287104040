import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';

export async function countStoredFiles(server) {
  const entries = await readdir(server.env.FILES_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

/** Returns the database `row` of a file and its `path` on disk. */
export async function getStoredFile(server, fileId) {
  const row = await server.context.db.queryRow(sql`SELECT * FROM files WHERE id = ${fileId}`);
  return { row, path: join(server.env.FILES_DIR, row.storageKey.slice(0, 2), row.storageKey) };
}
