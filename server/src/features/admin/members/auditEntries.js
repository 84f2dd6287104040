import { CREDENTIAL_RESET_ACTIONS } from '@intray/rules/accounts/credentialResets.js';
import { describeChangedFields } from '../changedFields.js';

const ROLE_LABELS = { admin: 'an administrator', employee: 'an employee' };
const FIELD_LABELS = {
  name: 'name',
  userId: 'user ID',
  email: 'work address',
  unitId: 'unit',
  title: 'title',
  phone: 'phone number',
};

export const describeNewMember = ({ id, name, role }) => ({
  action: 'member.created',
  subjectId: id,
  text: `Added ${name} as ${ROLE_LABELS[role]}`,
});

export function describeMemberChange({ before, after }) {
  const entries = [];
  const addEntry = (action, text) => entries.push({ action, text, subjectId: after.id });

  const changedFields = describeChangedFields(FIELD_LABELS, before, after);
  if (changedFields) addEntry('member.changed', `Changed the ${changedFields} of ${before.name}`);
  if (before.role !== after.role) {
    addEntry('member.role_changed', `Made ${after.name} ${ROLE_LABELS[after.role]}`);
  }
  if (before.recoveryEmail !== after.recoveryEmail) {
    const text = `Changed the recovery address of ${after.name}`;
    addEntry(CREDENTIAL_RESET_ACTIONS.recoveryEmail, text);
  }
  if (before.active && !after.active) addEntry('member.deactivated', `Deactivated ${after.name}`);
  if (!before.active && after.active) addEntry('member.reactivated', `Reactivated ${after.name}`);
  return entries;
}
