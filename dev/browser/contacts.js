/** A browser has no address book, so contacts go to localStorage under `contacts/<email>`. */
export const contacts = {
  saveContact: async (contact) =>
    localStorage.setItem(`contacts/${contact.email}`, JSON.stringify(contact)),
};
