import { mailApi } from '../../api/mail';
import { createCachedStore } from '../createCachedStore';
import { createStoreGroup } from '../createStoreGroup';
import { homeStore } from '../homeStore';

/** The server gives secure content to its sender and approver, but no store may hold it. */
export const omitSecureContent = (mail) =>
  mail.secure ? { ...mail, body: null, html: null, attachments: [], attachmentIds: [] } : mail;

/** Single mails by id. */
export const mailStore = createCachedStore({
  name: 'mail',
  load: async (id) => omitSecureContent(await mailApi.getMail(id)),
  refreshOn: ['mail.changed'],
});

/** What an approver reviews, by mail id. */
export const mailReviewStore = createCachedStore({
  name: 'mailReview',
  async load(id) {
    const review = await mailApi.getReview(id);
    if (!review.mail?.secure) return review;
    return { ...review, mail: omitSecureContent(review.mail), previous: null };
  },
  refreshOn: ['mail.changed'],
});

export const signatureStore = createCachedStore({
  name: 'mailSignature',
  load: mailApi.getSignature,
});

export const recentAddressStore = createCachedStore({
  name: 'recentAddresses',
  load: async () => (await mailApi.listRecentAddresses()).items.map(({ address }) => address),
});

const { defineWrite } = createStoreGroup([mailReviewStore, homeStore]);

export const cancelMail = defineWrite(mailApi.cancelMail);
export const rescheduleMail = defineWrite(mailApi.rescheduleMail);
export const sendMailNow = defineWrite(mailApi.sendMailNow);
export const retryMail = defineWrite(mailApi.retryMail);
export const recallMail = defineWrite(mailApi.recallMail);
export const revokeMailAccess = defineWrite(mailApi.revokeAccess);
export const extendMailAccess = defineWrite(mailApi.extendAccess);
export const changeMailPassword = defineWrite(mailApi.changePassword);
export const decideMail = defineWrite(mailApi.decideMail);
