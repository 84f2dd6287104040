import { existingPasswordSchema } from '../accounts/schemas.js';
import {
  attachmentIdsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  memberIdsSchema,
  pageQuerySchema,
  yup,
} from '../schemas.js';
import { MAX_NOTE_LENGTH, NOTE_PIN_LENGTH } from './limits.js';

const PIN_MESSAGE = `Enter ${NOTE_PIN_LENGTH} digits`;

const pinSchema = yup
  .string()
  .required(PIN_MESSAGE)
  .length(NOTE_PIN_LENGTH, PIN_MESSAGE)
  .matches(/^\d+$/, PIN_MESSAGE);

export const noteSchema = yup.object({
  id: idSchema,
  recipientIds: memberIdsSchema.required('Add a recipient').min(1, 'Add a recipient'),
  body: createTextSchema(MAX_NOTE_LENGTH, 'Write your note'),
  attachmentIds: attachmentIdsSchema,
  secure: yup.boolean().default(false),
  scheduledAt: instantSchema.nullable().default(null),
});

export const noteQuerySchema = pageQuerySchema.shape({
  folder: yup.string().oneOf(['inbox', 'sent', 'scheduled']).default('inbox'),
});

export const noteUnlockSchema = yup.object({ pin: pinSchema });

export const pinChangeSchema = yup.object({ password: existingPasswordSchema, pin: pinSchema });
