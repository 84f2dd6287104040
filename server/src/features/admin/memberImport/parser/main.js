// The entry point of the parser process: it receives a file's bytes and sends `{table}` or `{error}`.
import { once } from 'node:events';
import { ApiError } from '../../../../lib/errors.js';
import { readCsvRows } from './csvRows.js';
import { parseMemberTable } from './memberTable.js';
import { isWorkbook, readWorkbookRows } from './workbookRows.js';

const [bytes] = await once(process, 'message');
try {
  const rows = isWorkbook(bytes) ? await readWorkbookRows(bytes) : readCsvRows(bytes);
  process.send({ table: parseMemberTable(rows) });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  process.send({ error: { status: error.status, ...error.toJSON() } });
}
