export const moreStack = { tabScreens: {}, screens: {} };
