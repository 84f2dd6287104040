import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyDecision, applySubmission } from '@intray/rules/approvals/flow.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const LINE_PATTERNS_BY_STATE = {
  pending: /^(approved,)*current(,waiting)*$/,
  approved: /^(approved,)*approved$/,
  rejected: /^(approved,)*rejected(,waiting)*$/,
  returned: /^(approved,)*returned(,waiting)*$/,
};

const approverIdsArbitrary = fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 5 });
const actionsArbitrary = fc.array(fc.constantFrom('approve', 'approve', 'return', 'reject'));

/** Applies `actions` until the document is final, and resubmits it after each return. */
function applyActions(approverIds, actions) {
  let approval = applySubmission({ line: [], earlierDecisions: [] }, approverIds);
  const comments = [];
  for (const action of actions) {
    if (approval.state === 'returned') approval = applySubmission(approval, approverIds);
    if (approval.state !== 'pending') break;
    comments.push(`Comment ${comments.length}`);
    approval = applyDecision(approval, { action, comment: comments.at(-1) }, new Date(0));
  }
  return { approval, comments };
}

test("the steps always agree with the document's state", () => {
  assertProperty(
    fc.property(approverIdsArbitrary, actionsArbitrary, (approverIds, actions) => {
      const { line, state } = applyActions(approverIds, actions).approval;
      assert.match(line.map((step) => step.state).join(), LINE_PATTERNS_BY_STATE[state]);
    }),
  );
});

test('no number of rounds loses or reorders a comment', () => {
  assertProperty(
    fc.property(approverIdsArbitrary, actionsArbitrary, (approverIds, actions) => {
      const { approval, comments } = applyActions(approverIds, actions);
      const steps = [...approval.earlierDecisions, ...approval.line];
      assert.deepEqual(steps.map((step) => step.comment).filter(Boolean), comments);
    }),
  );
});
