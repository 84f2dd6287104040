import { IMPORT_COLUMNS } from '@intray/rules/org/importColumns.js';
import { MAX_IMPORT_ERROR_COUNT } from '@intray/rules/org/limits.js';
import { formatUnitPath } from '@intray/rules/org/unitTree.js';

export const presentPlan = (plan) => ({
  rows: plan.entries.map(presentEntry),
  errors: plan.errors.slice(0, MAX_IMPORT_ERROR_COUNT).map(presentError),
  errorCount: plan.errors.length,
  addedUserIds: plan.additions.map(({ after }) => after.userId),
  changedUserIds: plan.changes.map(({ after }) => after.userId),
  invitationCount: plan.additions.filter(({ after }) => after.recoveryEmail).length,
  addedUnits: plan.newUnits.map(({ path }) => formatUnitPath(path)),
  ignoredColumns: plan.ignoredColumns,
});

function presentEntry({ after, unitPath }) {
  const { userId, name, email, recoveryEmail, phone, title, role } = after;
  return { userId, name, email, recoveryEmail, phone, title, unit: formatUnitPath(unitPath), role };
}

function presentError({ row, field, message }) {
  const column = IMPORT_COLUMNS.find((candidate) => candidate.field === field)?.label ?? null;
  return { row, column, message: column ? `${column}: ${message}` : message };
}
