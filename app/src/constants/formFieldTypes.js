export const FORM_FIELD_TYPE_OPTIONS = [
  { value: 'text', label: 'Text', icon: 'text-short' },
  { value: 'longText', label: 'Long text', icon: 'text-long' },
  { value: 'number', label: 'Number', icon: 'pound' },
  { value: 'date', label: 'Date', icon: 'calendar-outline' },
  { value: 'choice', label: 'Choice', icon: 'format-list-bulleted' },
  { value: 'yesNo', label: 'Yes or no', icon: 'toggle-switch-outline' },
];
