import { formatFormValue } from '@intray/rules/formFields.js';
import { REPORT_TYPE_NAMES } from '@intray/rules/reports/layout.js';
import { sliceText } from '@intray/rules/text.js';

// Excel treats a workbook with a longer cell as damaged.
const MAX_CELL_LENGTH = 32_767;

/**
 * Returns `{header, width, getCell(report)}` per column. A string cell is stored as text, so one
 * that starts with "=" is never a formula.
 */
export const createExportColumns = (reports) => [
  { header: 'Date', width: 12, getCell: (report) => new Date(report.reportDate) },
  { header: 'Author', width: 22, getCell: (report) => report.authorName },
  { header: 'Type', width: 17, getCell: (report) => REPORT_TYPE_NAMES[report.type] },
  { header: 'Form', width: 18, getCell: (report) => report.form?.name ?? null },
  { header: 'Title', width: 36, getCell: (report) => report.title },
  ...createFieldColumns(reports),
  ...createBodyColumns(reports),
];

// A field whose type or unit changed between versions of its form gets a column for each.
function createFieldColumns(reports) {
  const columnsByIdentity = new Map();
  for (const form of new Set(reports.map((report) => report.form).filter(Boolean))) {
    for (const field of form.fields) {
      const identity = [form.id, field.key, field.type, field.unit].join(' ');
      if (!columnsByIdentity.has(identity)) {
        columnsByIdentity.set(identity, { field, forms: new Set() });
      }
      columnsByIdentity.get(identity).forms.add(form);
    }
  }
  return [...columnsByIdentity.values()].map(({ field, forms }) => ({
    header: field.unit ? `${field.label} (${field.unit})` : field.label,
    width: field.type === 'longText' ? 40 : 18,
    getCell: ({ form, values }) => (forms.has(form) ? toCell(field, values[field.key]) : null),
  }));
}

function toCell(field, value) {
  if (value === undefined) return null;
  if (field.type === 'date') return new Date(value);
  return field.type === 'number' ? value : formatFormValue(field, value);
}

function createBodyColumns(reports) {
  const columnCount = Math.max(1, ...reports.map(({ body }) => splitIntoCells(body).length));
  return Array.from({ length: columnCount }, (_, index) => ({
    header: index === 0 ? 'Body' : `Body, part ${index + 1}`,
    width: 80,
    getCell: ({ body }) => splitIntoCells(body)[index] ?? null,
  }));
}

function splitIntoCells(text) {
  if (text === '') return [];
  const cell = sliceText(text, MAX_CELL_LENGTH);
  return [cell, ...splitIntoCells(text.slice(cell.length))];
}
