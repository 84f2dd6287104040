export const listNotifications = async (member, module = '') =>
  (await member.get(`/notifications?module=${module}`)).items;

export const listNotificationTexts = async (member) =>
  (await listNotifications(member)).map((notification) => notification.text);
