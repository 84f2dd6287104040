export async function seedSecureMail() {}
