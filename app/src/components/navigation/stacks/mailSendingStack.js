export const mailSendingStack = { tabScreens: {}, screens: {} };
