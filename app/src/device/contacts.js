import { Contact } from 'expo-contacts';

export const contacts = {
  // The name is not split, because the family name comes first in some languages and last in others.
  saveContact: ({ name, company, department, jobTitle, phone, email }) =>
    Contact.create({
      givenName: name,
      company,
      department,
      jobTitle,
      phones: phone ? [{ label: 'work', number: phone }] : [],
      emails: [{ label: 'work', address: email }],
    }),
};
