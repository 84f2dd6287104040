export const REPORT_ERROR_CODES = {
  dailyExists: 'daily_report_exists',
  reportEdited: 'report_edited',
  reportWithdrawn: 'report_withdrawn',
  alreadyReminded: 'already_reminded',
};
