export async function seedApprovals() {}
