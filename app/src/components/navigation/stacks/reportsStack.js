export const reportsStack = { tabScreens: {}, screens: {} };
