export const notesFeature = {};
