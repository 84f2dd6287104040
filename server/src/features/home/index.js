import { runFeatureHooks } from '../../common/hooks.js';

export const homeFeature = {
  routes: [
    {
      method: 'GET',
      url: '/home',
      summary: 'The counts on Home and on the tab bar',
      handle: ({ context, member }) => getHomeSummary(context, member),
    },
  ],
};

// Numbers under one key add up: mail and approval documents both count as pendingApprovals.
async function getHomeSummary(context, member) {
  const summary = {};
  for (const featureSummary of await runFeatureHooks(context, 'getHomeSummary', member)) {
    for (const [key, value] of Object.entries(featureSummary)) {
      summary[key] = typeof value === 'number' ? (summary[key] ?? 0) + value : value;
    }
  }
  return summary;
}
