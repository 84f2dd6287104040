import { accountRoutes } from './routes.js';

export const accountsFeature = { routes: accountRoutes };
