import {
  addressInputSchema,
  newPasswordSchema,
  timeZoneSchema,
  userIdSchema,
} from '../accounts/schemas.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { NOTIFICATION_MODULES } from '../modules.js';
import {
  createLineSchema,
  createSetSchema,
  dateSchema,
  idSchema,
  memberIdsSchema,
  nameInputSchema,
  weekdaysSchema,
  yup,
} from '../schemas.js';
import {
  MAX_EXTERNAL_MAIL_APPROVER_COUNT,
  MAX_HOLIDAY_COUNT,
  MAX_PHONE_LENGTH,
  MAX_UNIT_COUNT,
} from './limits.js';

export const memberFieldsSchema = nameInputSchema.shape({
  userId: userIdSchema,
  email: addressInputSchema.required('Enter a work address'),
  recoveryEmail: addressInputSchema,
  title: createLineSchema(MAX_NAME_LENGTH),
  phone: createLineSchema(MAX_PHONE_LENGTH),
  role: yup.string().oneOf(['employee', 'admin']),
});

export const newMemberSchema = memberFieldsSchema.shape({
  id: idSchema,
  unitId: idSchema.nullable(),
  active: yup.boolean(),
  password: newPasswordSchema.transform((value) => (value === '' ? undefined : value)).optional(),
});

export const memberChangesSchema = newMemberSchema.omit(['id']).partial();

export const newUnitSchema = nameInputSchema.shape({
  id: idSchema,
  parentId: idSchema.nullable(),
  headId: idSchema.nullable(),
  order: yup.number().integer().min(0).max(MAX_UNIT_COUNT),
});

export const unitChangesSchema = newUnitSchema.omit(['id']).partial();

export const companyChangesSchema = nameInputSchema.partial().shape({
  timeZone: timeZoneSchema,
  workingDays: weekdaysSchema.min(1, 'Choose at least one working day'),
  holidays: createSetSchema(dateSchema, MAX_HOLIDAY_COUNT),
  externalMailAllowed: yup.boolean(),
  externalMailApproverIds: createSetSchema(idSchema, MAX_EXTERNAL_MAIL_APPROVER_COUNT),
});

export const testMailSchema = yup.object({ to: addressInputSchema.required('Enter an address') });

export const profileChangesSchema = memberFieldsSchema.pick(['phone']).shape({
  mutedModules: createSetSchema(
    yup.string().oneOf(NOTIFICATION_MODULES),
    NOTIFICATION_MODULES.length,
  ),
});

export const newGroupSchema = nameInputSchema.shape({ id: idSchema, memberIds: memberIdsSchema });

export const groupChangesSchema = newGroupSchema.omit(['id']).partial();

export const importQuerySchema = yup.object({
  preview: yup.boolean().default(false),
  firstPasswords: yup.boolean().default(false),
});
