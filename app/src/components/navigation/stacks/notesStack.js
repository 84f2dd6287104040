export const notesStack = { tabScreens: {}, screens: {} };
