export const incomingMailFeature = {};
