export const orgStack = { tabScreens: {}, screens: {} };
