export const projectsStack = { tabScreens: {}, screens: {} };
