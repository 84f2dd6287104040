export const FILING_STATUSES = {
  filed: { label: 'Filed', icon: 'check-circle-outline', tone: 'good' },
  late: { label: 'Late', icon: 'clock-alert-outline', tone: 'warning' },
  missing: { label: 'Missing', icon: 'account-alert-outline', tone: 'danger' },
  away: { label: 'Away', icon: 'airplane', tone: 'action' },
};

/** Returns how many of those who owe a report have filed, on time or late. */
export function describeProgress({ filed, late, missing }) {
  const filedCount = filed + late;
  const expectedCount = filedCount + missing;
  return expectedCount === 0
    ? { text: 'Nothing due today', percent: null }
    : {
        text: `${filedCount} of ${expectedCount} filed`,
        percent: (100 * filedCount) / expectedCount,
      };
}
