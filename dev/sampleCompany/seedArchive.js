export async function seedArchive() {}
