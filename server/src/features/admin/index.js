export const adminFeature = {};
