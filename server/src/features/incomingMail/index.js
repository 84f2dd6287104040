import { resolveSharedAddresses } from './mailboxes.js';
import { receiptCleanupJob } from './receipts.js';
import { removeMemberFromSharedAddresses } from './sharedAddresses.js';
import { sharedAddressRoutes } from './sharedAddressRoutes.js';

export { createMailReceiver } from './receiver.js';

export const incomingMailFeature = {
  routes: sharedAddressRoutes,
  jobs: [receiptCleanupJob],
  onMemberDeactivated: removeMemberFromSharedAddresses,
  resolveSharedAddresses,
};
