export const mailboxStack = { tabScreens: {}, screens: {} };
