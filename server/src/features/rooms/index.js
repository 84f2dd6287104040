export const roomsFeature = {};
