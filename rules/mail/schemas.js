import { decisionSchema } from '../approvals/schemas.js';
import { MAX_ADDRESS_LENGTH, MAX_BODY_LENGTH, MAX_RECIPIENT_COUNT } from '../limits.js';
import {
  addressListSchema,
  addressSchema,
  attachmentIdsSchema,
  createLineSchema,
  createSetSchema,
  createTextSchema,
  draftEditSchema,
  idSchema,
  instantSchema,
  isUuid,
  pageQuerySchema,
  versionSchema,
  yup,
} from '../schemas.js';
import { searchTextSchema } from '../search.js';
import { isSystemFolder } from './folders.js';
import {
  CONVERSATION_PAGE_SIZE,
  LINK_DAY_CHOICES,
  MAX_BULK_MAIL_COUNT,
  MAX_HINT_LENGTH,
  MAX_HOLD_SECONDS,
  MAX_SIGNATURE_LENGTH,
  MAX_SUBJECT_LENGTH,
} from './limits.js';
import { hasValidPasswordLength, isPasswordInHint, PASSWORD_LENGTH_MESSAGE } from './passwords.js';
import { RECIPIENT_FIELDS } from './recipients.js';

const passwordSchema = yup
  .string()
  .nullable()
  .test('length', PASSWORD_LENGTH_MESSAGE, (password, { parent }) => {
    return !password || parent.secure === false || hasValidPasswordLength(password);
  });

const hintSchema = createLineSchema(MAX_HINT_LENGTH)
  .nullable()
  .test('hint', 'The hint must not contain the password', (hint, { parent }) => {
    const isInUse = hint && parent.secure !== false && typeof parent.password === 'string';
    return !isInUse || !isPasswordInHint(parent.password, hint);
  });

const linkDaysSchema = yup.number().oneOf(LINK_DAY_CHOICES);

/** In a form, `hasPassword` says that the server already holds one, so that none need be typed. */
export const mailOptionsSchema = yup.object({
  secure: yup.boolean(),
  hasPassword: yup.boolean(),
  password: passwordSchema.when(['secure', 'hasPassword'], {
    is: (secure, hasPassword) => secure && !hasPassword,
    then: (schema) => schema.required(PASSWORD_LENGTH_MESSAGE),
  }),
  hint: hintSchema,
  linkDays: linkDaysSchema,
  scheduledAt: instantSchema.nullable(),
  approverId: idSchema.nullable(),
});

const countRecipients = (mail) => RECIPIENT_FIELDS.flatMap((field) => mail[field] ?? []).length;

const recipientsSchema = addressListSchema.default(() => []);

/** What the composer validates. */
export const mailFormSchema = mailOptionsSchema.shape({
  to: recipientsSchema
    .test('required', 'Add a recipient', (_, { parent }) => countRecipients(parent) > 0)
    .test('total', `Send to at most ${MAX_RECIPIENT_COUNT} recipients`, (_, { parent }) => {
      return countRecipients(parent) <= MAX_RECIPIENT_COUNT;
    }),
  cc: recipientsSchema,
  bcc: recipientsSchema,
  subject: createLineSchema(MAX_SUBJECT_LENGTH).default(''),
  body: createTextSchema(MAX_BODY_LENGTH).default(''),
});

export const mailSubmitSchema = mailFormSchema.omit(['hasPassword']).shape({
  ...draftEditSchema.fields,
  version: versionSchema.nullable(),
  attachmentIds: attachmentIdsSchema,
  replyToId: idSchema.nullable(),
  forwardOfId: idSchema.nullable(),
  password: passwordSchema,
  holdSeconds: yup.number().integer().min(0).max(MAX_HOLD_SECONDS).nullable(),
});

const draftRecipientsSchema = createSetSchema(
  createLineSchema(MAX_ADDRESS_LENGTH),
  MAX_RECIPIENT_COUNT,
).default(() => []);

export const mailDraftSchema = mailSubmitSchema
  .omit(['id', 'password', 'holdSeconds'])
  .shape({ to: draftRecipientsSchema, cc: draftRecipientsSchema, bcc: draftRecipientsSchema });

export const mailVersionSchema = yup.object({ version: versionSchema });

export const rescheduleSchema = mailVersionSchema.shape({
  scheduledAt: instantSchema.required('Choose a time'),
});

export const mailDecisionSchema = decisionSchema.shape({
  action: yup.string().required().oneOf(['approve', 'reject']),
});

const folderIdSchema = yup.string().test({
  name: 'folder',
  message: 'Choose a folder',
  test: (folderId) => isSystemFolder(folderId) || isUuid(folderId),
  skipAbsent: true,
});

export const mailListQuerySchema = pageQuerySchema.shape({
  folder: folderIdSchema.default('inbox'),
  threads: yup.boolean().default(true),
  filter: yup.string().oneOf(['all', 'unread', 'starred', 'files']).default('all'),
  q: searchTextSchema,
});

export const conversationQuerySchema = pageQuerySchema.shape({
  limit: pageQuerySchema.fields.limit.default(CONVERSATION_PAGE_SIZE),
});

/** With `threadFolder`, each id also stands for the earlier mail of its conversation in that folder. */
export const mailSelectionSchema = yup.object({
  ids: createSetSchema(idSchema, MAX_BULK_MAIL_COUNT).required().min(1),
  threadFolder: folderIdSchema,
});

/** `moveId` is a random id that the device gives a move, so that it can undo exactly that move. */
export const mailRestoreSchema = mailSelectionSchema.shape({ moveId: idSchema });

export const mailChangeSchema = mailRestoreSchema.shape({
  read: yup.boolean(),
  starred: yup.boolean(),
  folder: folderIdSchema,
});

export const blockedSenderSchema = yup.object({
  address: addressSchema.required('Enter a mail address'),
});

export const signatureSchema = yup.object({
  signature: createTextSchema(MAX_SIGNATURE_LENGTH).defined(),
});

const enteredPasswordSchema = yup.string().required('Enter the password').max(200);

export const mailUnlockSchema = yup.object({
  password: enteredPasswordSchema,
  includeConversation: yup.boolean(),
});

export const revokeSchema = yup.object({ address: addressSchema });

export const extendSchema = revokeSchema.shape({ linkDays: linkDaysSchema });

export const newMailPasswordSchema = yup.object({
  password: passwordSchema.required(PASSWORD_LENGTH_MESSAGE),
  hint: hintSchema,
});

export const secureLinkSchema = yup.object({ token: yup.string().required().max(200) });

export const secureUnlockSchema = secureLinkSchema.shape({ password: enteredPasswordSchema });

export const secureReplySchema = yup.object({
  id: idSchema,
  attachmentIds: attachmentIdsSchema,
  body: createTextSchema(MAX_BODY_LENGTH)
    .default('')
    .when('attachmentIds', {
      is: (attachmentIds) => !attachmentIds?.length,
      then: () => createTextSchema(MAX_BODY_LENGTH, 'Write a reply or attach a file'),
    }),
});
