export const ORG_ERROR_CODES = {
  lastAdministrator: 'last_administrator',
  unitNotEmpty: 'unit_not_empty',
};
