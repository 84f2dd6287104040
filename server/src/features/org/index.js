import { orgRoutes } from './routes.js';

export { createCompany } from './createCompany.js';
export { listUnits } from './directory.js';

export const orgFeature = { routes: orgRoutes };
