/** Codes that every feature uses. A feature's own codes are in `<feature>/errorCodes.js`. */
export const ERROR_CODES = {
  invalid: 'invalid',
  invalidCredentials: 'invalid_credentials',
  unauthenticated: 'unauthenticated',
  passwordChangeRequired: 'password_change_required',
  forbidden: 'forbidden',
  wrongPassword: 'wrong_password',
  notFound: 'not_found',
  wrongState: 'wrong_state',
  versionConflict: 'version_conflict',
  tooLarge: 'too_large',
  locked: 'locked',
  rateLimited: 'rate_limited',
  internal: 'internal',
  databaseUnavailable: 'database_unavailable',
  storageUnavailable: 'storage_unavailable',
  connectionRequired: 'connection_required',
};
