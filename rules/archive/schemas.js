import { MAX_TITLE_LENGTH } from '../limits.js';
import { createLineSchema, idSchema, memberIdsSchema, pageQuerySchema, yup } from '../schemas.js';

const SOURCE_MODULES = ['approval', 'mail', 'report'];

export const archiveQuerySchema = pageQuerySchema.shape({
  folderId: idSchema,
  shared: yup.boolean(),
});

export const archiveItemChangesSchema = yup.object({
  folderId: idSchema.nullable(),
  sharedWith: memberIdsSchema,
});

const hasFileOrSource = ({ fileId, sourceModule, sourceId }) =>
  fileId ? !sourceModule && !sourceId : Boolean(sourceModule && sourceId);

export const newArchiveItemSchema = archiveItemChangesSchema
  .shape({
    id: idSchema,
    title: createLineSchema(MAX_TITLE_LENGTH),
    fileId: idSchema.nullable(),
    sourceModule: yup.string().oneOf(SOURCE_MODULES).nullable(),
    sourceId: idSchema.nullable(),
  })
  .test('file-or-source', 'Send either fileId, or sourceModule and sourceId', hasFileOrSource);
