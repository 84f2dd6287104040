import { FILE_COUNT_MESSAGE } from '@intray/rules/attachments.js';
import { MAX_FILES_PER_ITEM } from '@intray/rules/limits.js';
import { findPolicyViolation } from '@intray/rules/mail/policy.js';
import { mailFormSchema } from '@intray/rules/mail/schemas.js';
import { yup } from '@intray/rules/schemas.js';
import { createSendTimeSchema } from '@intray/rules/sendTime.js';

/** Needs `{company, senderId}` as its context. */
export const composerSchema = mailFormSchema
  .shape({
    scheduledAt: createSendTimeSchema(() => new Date()),
    // A forwarded mail may bring more files than a member can attach.
    attachments: yup.array().max(MAX_FILES_PER_ITEM, FILE_COUNT_MESSAGE),
  })
  .test('policy', (mail, { options, createError }) => {
    const { company, senderId } = options.context;
    const violation = findPolicyViolation(company, { ...mail, senderId });
    return !violation || createError({ path: violation.field, message: violation.message });
  });
