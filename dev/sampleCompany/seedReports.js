export async function seedReports() {}
