import { MAX_TITLE_LENGTH } from '../limits.js';
import {
  createLineSchema,
  dateSchema,
  idSchema,
  memberIdsSchema,
  nameInputSchema,
  yup,
} from '../schemas.js';
import { TASK_STATUSES } from './tasks.js';

const TITLE_REQUIRED_MESSAGE = 'Say what needs doing';

export const newProjectSchema = nameInputSchema.shape({
  id: idSchema,
  memberIds: memberIdsSchema.default(() => []),
});

export const projectMembersSchema = yup.object({
  memberIds: memberIdsSchema.required().min(1, 'Add at least one person'),
});

export const taskChangesSchema = yup.object({
  title: createLineSchema(MAX_TITLE_LENGTH).min(1, TITLE_REQUIRED_MESSAGE),
  assigneeId: idSchema.nullable(),
  status: yup.string().oneOf(TASK_STATUSES),
  dueDate: dateSchema.nullable(),
});

const { title, assigneeId, status, dueDate } = taskChangesSchema.fields;

export const newTaskSchema = yup.object({
  id: idSchema,
  title: title.required(TITLE_REQUIRED_MESSAGE),
  assigneeId: assigneeId.default(null),
  status: status.default('todo'),
  dueDate: dueDate.default(null),
});
