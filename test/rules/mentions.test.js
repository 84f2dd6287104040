import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveMentionIds } from '@intray/rules/mentions.js';

const candidates = [
  { id: 'ann', name: 'Ann' },
  { id: 'ann-lee', name: 'Ann Lee' },
  { id: 'kim-1', name: '김도윤' },
  { id: 'kim-2', name: '김도윤' },
];

test('the longest matching name is the one mentioned', () => {
  assert.deepEqual(resolveMentionIds('@ann lee please check', [], candidates), ['ann-lee']);
});

test('a mail address or a longer word mentions nobody', () => {
  assert.deepEqual(resolveMentionIds('info@ann.example and @Annual', [], candidates), []);
});

test('a selected member excludes their namesake', () => {
  assert.deepEqual(resolveMentionIds('@김도윤님 확인', ['kim-2'], candidates), ['kim-2']);
});

test('a selected id outside the candidates is dropped', () => {
  assert.deepEqual(resolveMentionIds('hello', ['stranger'], candidates), []);
});
