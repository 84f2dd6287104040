export const archiveStack = { tabScreens: {}, screens: {} };
