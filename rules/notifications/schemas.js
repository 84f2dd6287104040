import { MAX_PAGE_SIZE } from '../limits.js';
import { NOTIFICATION_MODULES } from '../modules.js';
import { createSetSchema, idSchema, pageQuerySchema, yup } from '../schemas.js';

export const notificationQuerySchema = pageQuerySchema.shape({
  module: yup.string().oneOf(NOTIFICATION_MODULES),
});

export const notificationSelectionSchema = yup.object({
  ids: createSetSchema(idSchema, MAX_PAGE_SIZE),
});
