// The states of an approval document. Each `apply` function returns the changed document.
// `line` holds the steps of this round, and `earlierDecisions` the decided steps of earlier ones.

const STATES_BY_ACTION = { approve: 'approved', reject: 'rejected', return: 'returned' };

const isDecided = (step) => step.actedAt !== null;

export const getCurrentApproverId = ({ line }) =>
  line.find((step) => step.state === 'current')?.memberId;

export const hasDecided = ({ line }, memberId) =>
  line.some((step) => step.memberId === memberId && isDecided(step));

export const isEditable = ({ state }) => state === 'draft' || state === 'returned';

export const isWithdrawable = ({ state, line }) => state === 'pending' && !line.some(isDecided);

/** Returns the ids of the members who may read the document. A draft is its author's alone. */
export function listParticipantIds({ state, authorId, line, earlierDecisions }) {
  const steps = state === 'draft' ? [] : [...line, ...earlierDecisions];
  return [...new Set([authorId, ...steps.map((step) => step.memberId)])];
}

/** Returns the one list filter under which the participant `memberId` finds `approval`. */
export function getListFilter(approval, memberId) {
  if (approval.state === 'pending') {
    return getCurrentApproverId(approval) === memberId ? 'toApprove' : 'inProgress';
  }
  if (isEditable(approval) && approval.authorId === memberId) return 'drafted';
  return approval.state === 'approved' ? 'completed' : 'rejected';
}

export const applySubmission = (approval, approverIds) => ({
  ...approval,
  state: 'pending',
  earlierDecisions: [...approval.earlierDecisions, ...approval.line.filter(isDecided)],
  line: approverIds.map((memberId, index) => ({
    memberId,
    order: index + 1,
    state: index === 0 ? 'current' : 'waiting',
    comment: null,
    actedAt: null,
  })),
});

export function applyDecision(approval, { action, comment }, now) {
  const currentIndex = approval.line.findIndex((step) => step.state === 'current');
  const state = STATES_BY_ACTION[action];
  const isAdvancing = action === 'approve' && currentIndex < approval.line.length - 1;
  const decision = { state, comment: comment?.trim() || null, actedAt: now.toISOString() };
  const line = approval.line.map((step, index) => {
    if (index === currentIndex) return { ...step, ...decision };
    return isAdvancing && index === currentIndex + 1 ? { ...step, state: 'current' } : step;
  });
  return { ...approval, line, state: isAdvancing ? 'pending' : state };
}

// A draft can be deleted, so a document with decisions on record never becomes one.
export const applyWithdrawal = (approval) => ({
  ...approval,
  state: approval.earlierDecisions.length > 0 ? 'returned' : 'draft',
  line: clearCurrentStep(approval.line),
});

/** Returns the document to its author, because the approver `memberId` can no longer decide. */
export const applyDeactivation = (approval, memberId, now) => ({
  ...approval,
  state: 'returned',
  line: clearCurrentStep(approval.line).map((step) =>
    step.memberId === memberId
      ? { ...step, state: 'returned', actedAt: now.toISOString(), isDeactivation: true }
      : step,
  ),
});

const clearCurrentStep = (line) =>
  line.map((step) => (step.state === 'current' ? { ...step, state: 'waiting' } : step));
