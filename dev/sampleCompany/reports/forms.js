export const DUE_TIME = '18:00';

export const DAILY_SALES_FORM = {
  name: 'Daily sales',
  type: 'daily',
  fields: [
    { key: 'orders', label: 'Orders', type: 'number', unit: 'KRW', required: true },
    { key: 'beans', label: 'Beans', type: 'number', unit: 'kg' },
    { key: 'visits', label: 'Visits', type: 'number' },
    { key: 'outlook', label: 'Outlook', type: 'choice', options: ['Ahead', 'On track', 'Behind'] },
  ],
};

export const TRIP_FORM = {
  name: 'Business trip',
  type: 'occasional',
  fields: [
    { key: 'destination', label: 'Destination', type: 'text', required: true },
    { key: 'expenses', label: 'Expenses', type: 'number', unit: 'KRW' },
    { key: 'leads', label: 'New leads', type: 'number' },
    { key: 'followUp', label: 'Follow up by', type: 'date' },
    { key: 'goAgain', label: 'Worth going again', type: 'yesNo' },
  ],
};
