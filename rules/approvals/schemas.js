import { formFieldsSchema, formValuesSchema } from '../formFields.js';
import { MAX_COMMENT_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import {
  attachmentIdsSchema,
  createLineSchema,
  createSetSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  versionSchema,
  yup,
} from '../schemas.js';
import { MAX_LINE_STEP_COUNT } from './limits.js';

const APPROVAL_FILTERS = ['toApprove', 'drafted', 'inProgress', 'completed', 'rejected'];

export const EMPTY_LINE_MESSAGE = 'Add an approver';

const approverIdsSchema = createSetSchema(idSchema, MAX_LINE_STEP_COUNT);

export const templateSchema = yup.object({
  id: idSchema,
  name: createLineSchema(MAX_NAME_LENGTH).required('Name this template'),
  fields: formFieldsSchema,
  lineEditable: yup.boolean().default(false),
  defaultLine: approverIdsSchema
    .default(() => [])
    .when('lineEditable', {
      is: false,
      then: (schema) => schema.min(1, 'Add an approver, or let authors edit the line'),
    }),
});

/** `line` lists the approvers' ids in order. `version` is that of the copy being resubmitted. */
export const submissionSchema = yup.object({
  id: idSchema,
  version: versionSchema,
  templateId: idSchema.required('Choose a template'),
  values: formValuesSchema,
  line: approverIdsSchema.min(1, EMPTY_LINE_MESSAGE),
  attachmentIds: attachmentIdsSchema,
});

export const decisionSchema = yup.object({
  action: yup.string().required().oneOf(['approve', 'reject', 'return']),
  comment: createTextSchema(MAX_COMMENT_LENGTH)
    .nullable()
    .when('action', {
      is: 'approve',
      otherwise: () => createTextSchema(MAX_COMMENT_LENGTH, 'Comment required'),
    }),
  version: versionSchema,
});

export const approvalQuerySchema = pageQuerySchema.shape({
  filter: yup.string().oneOf(APPROVAL_FILTERS),
});
