// A policy gives the HTTP status that each of these callers must get:
//
// - `anonymous` has no session.
// - `otherAdmin` is the administrator of another company.
// - `admin` and `colleague` are in the record's company, and are not its readers.
// - `deactivated` is the authorized member, after their deactivation.
//
// The authorized member's response must contain `expectedText`, to show that a list is not empty.

/** In every private record. Digits, so that it also fits a number field and shows in a sum. */
export const PRIVATE_MARKER = '739184620517';
/** In every record that a whole company shares. */
export const COMPANY_MARKER = 'companymarker';

export const createPolicy = (otherAdmin, colleague, expectedText) => ({
  statuses: { anonymous: 401, otherAdmin, admin: colleague, colleague, deactivated: 401 },
  expectedText,
});

// The company's own administrator is the authorized member.
export const createAdminPolicy = (otherAdmin, expectedText) => ({
  statuses: { anonymous: 401, otherAdmin, colleague: 403, deactivated: 401 },
  actor: 'admin',
  expectedText,
});

/** For a route that takes no session, so that having one changes nothing. */
export const createPublicPolicy = (status) => ({
  statuses: { ...createPolicy(status, status).statuses, anonymous: status, deactivated: status },
});

export const PUBLIC = createPublicPolicy(200);
/** The record does not exist for anyone but its readers. */
export const HIDDEN = createPolicy(404, 404);
/** Each member acts on their own data. */
export const PERSONAL = createPolicy(200, 200);
export const PERSONAL_LIST = createPolicy(200, 200, PRIVATE_MARKER);
export const COMPANY_LIST = createPolicy(200, 200, COMPANY_MARKER);
/** Anyone may create this, but not with the members or definitions of another company. */
export const SAME_COMPANY = createPolicy(400, 200);

export const ADMIN = createAdminPolicy(200);
export const ADMIN_LIST = createAdminPolicy(200, COMPANY_MARKER);
export const ADMIN_RECORD = createAdminPolicy(404);
export const ADMIN_SAME_COMPANY = createAdminPolicy(400);
