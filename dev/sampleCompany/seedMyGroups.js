export async function seedMyGroups() {}
