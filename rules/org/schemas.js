import {
  newPasswordSchema,
  recoveryEmailSchema,
  timeZoneSchema,
  userIdSchema,
} from '../accounts/schemas.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import {
  addressSchema,
  createLineSchema,
  createSetSchema,
  dateSchema,
  idSchema,
  nameInputSchema,
  yup,
} from '../schemas.js';
import {
  MAX_EXTERNAL_MAIL_APPROVER_COUNT,
  MAX_HOLIDAY_COUNT,
  MAX_PHONE_LENGTH,
  MAX_UNIT_COUNT,
} from './limits.js';

export const MEMBER_ROLES = ['employee', 'admin'];

export const memberFieldsSchema = nameInputSchema.shape({
  userId: userIdSchema,
  email: addressSchema.required('Enter a work address'),
  recoveryEmail: recoveryEmailSchema,
  title: createLineSchema(MAX_NAME_LENGTH),
  phone: createLineSchema(MAX_PHONE_LENGTH),
  role: yup.string().oneOf(MEMBER_ROLES),
});

export const newMemberSchema = memberFieldsSchema.shape({
  id: idSchema,
  unitId: idSchema.nullable(),
  active: yup.boolean(),
  password: newPasswordSchema.optional(),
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
  workingDays: createSetSchema(yup.number().integer().min(1).max(7), 7).min(
    1,
    'Choose at least one working day',
  ),
  holidays: createSetSchema(dateSchema, MAX_HOLIDAY_COUNT),
  externalMailAllowed: yup.boolean(),
  externalMailApproverIds: createSetSchema(idSchema, MAX_EXTERNAL_MAIL_APPROVER_COUNT),
});
