export const projectsFeature = {};
