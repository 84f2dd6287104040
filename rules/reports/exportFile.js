import { formatNumber } from '../numbers.js';
import { MAX_EXPORT_REPORT_COUNT } from './limits.js';

export const EXPORT_FILE = {
  name: 'Reports.xlsx',
  mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const EXPORT_SIZE_MESSAGE = `One file holds up to ${formatNumber(MAX_EXPORT_REPORT_COUNT)} reports, or fewer long ones. Choose a shorter period or one form.`;
