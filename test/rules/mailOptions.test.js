import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatePassword, PASSWORD_RANDOM_BYTE_COUNT } from '@intray/rules/mail/passwords.js';
import { findPolicyViolation } from '@intray/rules/mail/policy.js';
import { mailOptionsSchema } from '@intray/rules/mail/schemas.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const COMPANY = {
  domains: ['company.example'],
  externalMailAllowed: true,
  externalMailApproverIds: ['approver-id'],
};

const areValidOptions = (options) => mailOptionsSchema.isValidSync(options);

test('secure mail needs a password unless the server already has one', () => {
  assert.equal(areValidOptions({ secure: true, password: '' }), false);
  assert.equal(areValidOptions({ secure: true, password: '', hasPassword: true }), true);
});

test('a half-typed password is ignored once Secure is off', () => {
  assert.equal(areValidOptions({ secure: false, password: 'abc' }), true);
});

test('a password is measured in characters, however it is encoded', () => {
  assert.equal(areValidOptions({ secure: true, password: '😀'.repeat(3) }), false);
  assert.equal(areValidOptions({ secure: true, password: '원'.repeat(20).normalize('NFD') }), true);
});

test('a hint may not contain the password, even in other case or spacing', () => {
  assert.equal(
    areValidOptions({ secure: true, password: 'blue door', hint: 'It is BlueDoor' }),
    false,
  );
});

test('every generated password is valid', () => {
  const length = { minLength: PASSWORD_RANDOM_BYTE_COUNT, maxLength: PASSWORD_RANDOM_BYTE_COUNT };
  assertProperty(
    fc.property(fc.uint8Array(length), (bytes) =>
      areValidOptions({ secure: true, password: generatePassword(bytes) }),
    ),
  );
});

test("a subdomain of the company's domain is outside", () => {
  const mail = { to: ['sam@shop.company.example'], senderId: 'sender-id' };
  assert.equal(findPolicyViolation(COMPANY, mail).code, 'approval_required');
});

test('the only approver is told how to get their own outside mail approved', () => {
  const mail = { to: ['sam@cafe.example'], senderId: 'approver-id' };
  assert.match(findPolicyViolation(COMPANY, mail).message, /second approver/);
});
