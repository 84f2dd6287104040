export const adminStack = { tabScreens: {}, screens: {} };
