export const REPORT_TYPES = {
  daily: { value: 'daily', label: 'Daily', icon: 'calendar-check-outline', tone: 'brand' },
  occasional: {
    value: 'occasional',
    label: 'Occasional',
    icon: 'file-chart-outline',
    tone: 'good',
  },
};

export const REPORT_TYPE_OPTIONS = Object.values(REPORT_TYPES);
