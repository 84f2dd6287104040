export const EXPENSE_FIELDS = [
  { key: 'purpose', label: 'Purpose', type: 'text', required: true },
  { key: 'amount', label: 'Amount', type: 'number', unit: 'KRW', required: true },
];

/** Adds an author, two approvers, and an expense template whose line is those two. */
export async function createApprovalFixture(company, templateFields) {
  const author = await company.addMember('Mina Seo');
  const firstApprover = await company.addMember('Daniel Cho');
  const secondApprover = await company.addMember('Grace Han');
  const template = await company.admin.post('/approvals/templates', {
    name: 'Expense claim',
    fields: EXPENSE_FIELDS,
    defaultLine: [firstApprover.id, secondApprover.id],
    ...templateFields,
  });

  const submitApproval = (input, submitter = author) =>
    submitter.post('/approvals', {
      templateId: template.id,
      values: { purpose: 'Taxi to Incheon', amount: 48000 },
      ...input,
    });

  return { author, firstApprover, secondApprover, template, submitApproval };
}

export const decideApproval = (approver, { id }, action, comment) =>
  approver.post(`/approvals/${id}/act`, { action, comment });
