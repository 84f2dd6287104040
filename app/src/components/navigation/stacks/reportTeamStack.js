export const reportTeamStack = { tabScreens: {}, screens: {} };
