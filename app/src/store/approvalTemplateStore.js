import { MAX_TEMPLATE_COUNT } from '@intray/rules/approvals/limits.js';
import { approvalsApi } from '../api/approvals';
import { assertOnline } from './connectionStore';
import { createCachedStore } from './createCachedStore';

/** Its data is all of the company's templates, sorted by name. */
export const approvalTemplateStore = createCachedStore({
  name: 'approvalTemplates',
  async load() {
    const { items } = await approvalsApi.listTemplates({ limit: MAX_TEMPLATE_COUNT });
    return items.sort((first, second) => first.name.localeCompare(second.name));
  },
  refreshOn: ['approvalTemplate.changed'],
});

export function saveApprovalTemplate(template, { isNew }) {
  assertOnline();
  return isNew ? approvalsApi.createTemplate(template) : approvalsApi.updateTemplate(template);
}

export function deleteApprovalTemplate(id) {
  assertOnline();
  return approvalsApi.deleteTemplate(id);
}
