import { MAX_EXPORT_CELL_COUNT } from '@intray/rules/reports/limits.js';
import writeExcelFile from 'write-excel-file/node';
import { createExportColumns } from './exportColumns.js';

/** Runs in a worker thread. Resolves to .xlsx bytes, or to null past MAX_EXPORT_CELL_COUNT. */
export async function writeWorkbook(reports) {
  const columns = createExportColumns(reports);
  if (reports.length * columns.length > MAX_EXPORT_CELL_COUNT) return null;
  const headerRow = columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }));
  const rows = reports.map((report) => columns.map(({ getCell }) => getCell(report)));
  return writeExcelFile([headerRow, ...rows], {
    sheet: 'Reports',
    columns: columns.map(({ width }) => ({ width })),
    dateFormat: 'yyyy-mm-dd',
    stickyRowsCount: 1,
  }).toBuffer();
}
