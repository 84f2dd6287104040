export const roomsStack = { tabScreens: {}, screens: {} };
