export const archiveFeature = {};
