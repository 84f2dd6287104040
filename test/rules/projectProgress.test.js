import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TASKS_PER_PROJECT } from '@intray/rules/projects/limits.js';
import { calculateProgress } from '@intray/rules/projects/tasks.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const taskCounts = fc
  .integer({ min: 1, max: MAX_TASKS_PER_PROJECT })
  .chain((taskCount) => fc.nat(taskCount).map((doneCount) => ({ doneCount, taskCount })));

test('progress is the integer nearest to the exact percentage', () =>
  assertProperty(
    fc.property(taskCounts, ({ doneCount, taskCount }) => {
      const progress = calculateProgress({ doneCount, taskCount });
      const scaledError = Math.abs(progress * taskCount - doneCount * 100);
      return Number.isInteger(progress) && scaledError * 2 <= taskCount;
    }),
  ));

test('57.5 percent rounds up despite floating-point division', () => {
  assert.equal(calculateProgress({ doneCount: 23, taskCount: 40 }), 58);
});
