const isRequestTo = (member) => (event) =>
  event.type === 'approvalRequested' && event.approverId === member.id;

export const countApprovalRequests = (mail, member) =>
  mail.history.filter(isRequestTo(member)).length;

/**
 * Returns the event that ended the last request to `formerApprover`, with the type 'approved',
 * 'rejected' or 'withdrawn'.
 */
export function findOutcomeEvent(mail, formerApprover) {
  const event = mail.history[mail.history.findLastIndex(isRequestTo(formerApprover)) + 1];
  const isDecision = event.type === 'approved' || event.type === 'rejected';
  return isDecision ? event : { type: 'withdrawn', at: event.at, text: null };
}

/** What `formerApprover` may still know of `mail`. */
export function presentOutcome(mail, formerApprover) {
  const { type, text, at } = findOutcomeEvent(mail, formerApprover);
  return { id: mail.id, senderId: mail.senderId, outcome: type, comment: text, decidedAt: at };
}
