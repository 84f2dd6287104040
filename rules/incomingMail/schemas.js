import { addressSchema, idSchema, memberIdsSchema, yup } from '../schemas.js';

export const sharedAddressSchema = yup.object({
  id: idSchema,
  // A +tag address belongs to the member without the tag, and must not be diverted to others.
  address: addressSchema
    .transform((address) => address || undefined)
    .required('Enter an address')
    .matches(/^[^+]*$/, 'Use an address without a plus sign'),
  memberIds: memberIdsSchema.required('Add at least one member').min(1, 'Add at least one member'),
});
