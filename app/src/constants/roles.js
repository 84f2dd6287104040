export const ROLE_LABELS = { employee: 'Employee', admin: 'Administrator' };
