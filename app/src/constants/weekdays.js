/** The values are ISO weekday numbers. */
export const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, index) => ({ value: index + 1, label }),
);
