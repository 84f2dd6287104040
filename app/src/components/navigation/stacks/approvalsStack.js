export const approvalsStack = { tabScreens: {}, screens: {} };
