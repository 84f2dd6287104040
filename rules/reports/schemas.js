import { createFormValuesSchema, formFieldsSchema, formValuesSchema } from '../formFields.js';
import { MAX_BODY_LENGTH, MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../limits.js';
import { mailOptionsSchema } from '../mail/schemas.js';
import {
  addressListSchema,
  attachmentIdsSchema,
  createLineSchema,
  createSetSchema,
  createTextSchema,
  dateSchema,
  draftEditSchema,
  idSchema,
  memberIdsSchema,
  pageQuerySchema,
  timeSchema,
  versionSchema,
  weekdaysSchema,
  yup,
} from '../schemas.js';
import { searchTextSchema } from '../search.js';
import { createSendTimeSchema } from '../sendTime.js';
import { MAX_DUTY_UNIT_COUNT, MAX_PERIOD_DAY_COUNT } from './limits.js';
import { countPeriodDays } from './periods.js';

const typeSchema = yup.string().oneOf(['daily', 'occasional']);

const endDateSchema = dateSchema.test({
  name: 'period-order',
  message: 'The last day is before the first',
  test: (to, { parent }) => typeof parent.from !== 'string' || parent.from <= to,
  skipAbsent: true,
});

export const periodSchema = yup.object({
  from: dateSchema.required('Choose the first day'),
  to: endDateSchema.required('Choose the last day').test({
    name: 'period-length',
    message: `Choose at most ${MAX_PERIOD_DAY_COUNT} days`,
    test: (to, { parent }) => !(countPeriodDays({ from: parent.from, to }) > MAX_PERIOD_DAY_COUNT),
  }),
});

const outsideOptionsSchema = mailOptionsSchema.omit(['hasPassword']).nullable().default(null);

// `id` and `version` are those of the draft, if there is one.
const contentSchema = draftEditSchema.shape({
  title: createLineSchema(MAX_TITLE_LENGTH).required('Enter a title'),
  body: createTextSchema(MAX_BODY_LENGTH).default(''),
  reportDate: dateSchema,
  formVersion: versionSchema.nullable(),
  values: formValuesSchema,
  internalRecipientIds: memberIdsSchema.default(() => []),
  externalEmails: addressListSchema.default(() => []),
  attachmentIds: attachmentIdsSchema,
  needsAnswer: yup.boolean().default(false),
  mailOptions: outsideOptionsSchema,
});

export const newReportSchema = contentSchema.shape({
  type: typeSchema.required(),
  formId: idSchema.nullable().default(null),
});

/** `reportVersion` is the version that was edited. `externalEmails` get the new version. */
export const revisionSchema = contentSchema.shape({ reportVersion: versionSchema.required() });

/** A draft with `reportId` is an edit of that report. */
export const reportDraftSchema = newReportSchema.omit(['id']).shape({
  title: createLineSchema(MAX_TITLE_LENGTH).default(''),
  reportId: idSchema.nullable(),
  reportVersion: versionSchema.nullable(),
  hasOutsideCopy: yup.boolean().default(false),
  mailOptions: outsideOptionsSchema.omit(['password']),
});

/**
 * Returns the schema for the composer's `values`. They hold the whole `form` and `attachments`,
 * and the mail options at the top level, where they count only with `hasOutsideCopy`.
 */
export function createComposerSchema({ form, attachments, hasOutsideCopy }, getNow) {
  const fields = form?.fields ?? [];
  const hasOtherContent = fields.length > 0 || attachments.length > 0;
  const schema = newReportSchema.omit(['attachmentIds', 'mailOptions']).shape({
    values: createFormValuesSchema(fields),
    body: createTextSchema(MAX_BODY_LENGTH, hasOtherContent ? undefined : 'Write your report'),
  });
  if (!hasOutsideCopy) return schema;
  return schema.concat(mailOptionsSchema).shape({
    externalEmails: addressListSchema.min(1, 'Add an address, or switch the outside copy off'),
    scheduledAt: createSendTimeSchema(getNow),
  });
}

export const addedReadersSchema = yup.object({
  internalRecipientIds: memberIdsSchema.required().min(1, 'Choose someone'),
});

export const answerRequestSchema = yup.object({ needsAnswer: yup.boolean().required() });

/** `version` is the version of the report that the reader saw. */
export const receiptSchema = yup.object({ version: versionSchema });

export const reportFilterSchema = yup.object({
  box: yup.string().oneOf(['all', 'received', 'written']),
  type: typeSchema.nullable(),
  authorId: idSchema.nullable(),
  formId: idSchema.nullable(),
  from: dateSchema.nullable(),
  to: endDateSchema.nullable(),
  unread: yup.boolean(),
  q: searchTextSchema,
});

export const reportListQuerySchema = reportFilterSchema.concat(pageQuerySchema);

export const totalsQuerySchema = periodSchema.shape({ formId: idSchema.required() });

export const teamDaySchema = yup.object({ date: dateSchema, unitId: idSchema });

export const teamDayQuerySchema = teamDaySchema.concat(pageQuerySchema);

export const awayPeriodSchema = periodSchema.shape({ id: idSchema });

const dutySchema = yup.object({
  unitIds: createSetSchema(idSchema, MAX_DUTY_UNIT_COUNT).required().min(1, 'Choose a unit'),
  weekdays: weekdaysSchema.required().min(1, 'Choose a day'),
  dueTime: timeSchema.required('Choose a time'),
  includesHeads: yup.boolean().default(false),
});

export const reportFormSchema = yup.object({
  id: idSchema,
  version: versionSchema,
  name: createLineSchema(MAX_NAME_LENGTH).required('Name this form'),
  type: typeSchema.default('daily'),
  fields: formFieldsSchema,
  duty: dutySchema
    .nullable()
    .default(null)
    .test({
      name: 'daily-only',
      message: 'Only a daily form can be a duty',
      test: (duty, { parent }) => !duty || parent.type === 'daily',
    }),
});
