export const MAX_UNIT_DEPTH = 12;
export const MAX_UNIT_COUNT = 5000;
export const MAX_PHONE_LENGTH = 40;
export const MAX_HOLIDAY_COUNT = 1000;
export const MAX_EXTERNAL_MAIL_APPROVER_COUNT = 50;
export const MAX_GROUP_COUNT = 100;
