import { archiveRoutes } from './routes.js';

export const archiveFeature = { routes: archiveRoutes };
