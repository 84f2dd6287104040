import { getDirectory } from './directory.js';

export { createCompany } from './createCompany.js';
export { listUnits } from './directory.js';

export const orgFeature = {
  routes: [
    {
      method: 'GET',
      url: '/org',
      summary: 'All units and members of my company',
      handle: ({ context, member }) => getDirectory(context, member),
    },
  ],
};
