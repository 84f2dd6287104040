export async function seedProjects() {}
