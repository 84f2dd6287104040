import { normalizeDomain } from '../addresses.js';
import { isValidTimeZone } from '../dates.js';
import {
  MAX_ACCOUNT_PASSWORD_LENGTH,
  MAX_NAME_LENGTH,
  MIN_ACCOUNT_PASSWORD_LENGTH,
} from '../limits.js';
import { addressSchema, createLineSchema, yup } from '../schemas.js';

const companyCodeSchema = createLineSchema(40).required('Enter your company code');

export const userIdSchema = createLineSchema(MAX_NAME_LENGTH).required('Enter a user ID');

export const existingPasswordSchema = yup
  .string()
  .max(MAX_ACCOUNT_PASSWORD_LENGTH)
  .required('Enter your password');

export const newPasswordSchema = yup
  .string()
  .min(MIN_ACCOUNT_PASSWORD_LENGTH)
  .max(MAX_ACCOUNT_PASSWORD_LENGTH)
  .required('Enter a password');

/** An address typed into one input, where blank text means null. */
export const addressInputSchema = addressSchema
  .transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value))
  .nullable();

export const timeZoneSchema = createLineSchema(MAX_NAME_LENGTH).test({
  name: 'time-zone',
  message: 'Use a time zone name such as Asia/Seoul',
  test: isValidTimeZone,
  skipAbsent: true,
});

export const loginSchema = yup.object({ companyCode: companyCodeSchema, userId: userIdSchema });

export const signInSchema = loginSchema.shape({ password: existingPasswordSchema });

export const codeRedemptionSchema = loginSchema.shape({
  code: createLineSchema(MAX_NAME_LENGTH).required('Enter the code from the mail'),
  newPassword: newPasswordSchema,
});

export const firstPasswordSchema = yup.object({ password: newPasswordSchema });

export const recoveryEmailChangeSchema = yup.object({
  recoveryEmail: addressInputSchema.defined(),
  currentPassword: existingPasswordSchema,
});

export const passwordChangeSchema = yup.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema.notOneOf(
    [yup.ref('currentPassword')],
    'Choose a password different from the current one',
  ),
});

export const newCompanySchema = yup.object({
  code: companyCodeSchema,
  name: createLineSchema(MAX_NAME_LENGTH).required(),
  domains: yup
    .array(yup.string().transform(normalizeDomain).required('Use a domain such as example.com'))
    .required()
    .min(1),
  timeZone: timeZoneSchema.required(),
  adminUserId: userIdSchema,
  adminName: createLineSchema(MAX_NAME_LENGTH).required(),
  adminEmail: addressSchema.required(),
  adminPassword: newPasswordSchema,
});
