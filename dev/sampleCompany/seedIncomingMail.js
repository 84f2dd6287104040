export async function seedIncomingMail() {}
