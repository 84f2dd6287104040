export async function seedMail() {}
