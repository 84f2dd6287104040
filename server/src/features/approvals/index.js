export const approvalsFeature = {};
