import { companyRoutes } from './companyRoutes.js';
import { importRoutes } from './memberImport/routes.js';
import { memberRoutes } from './members/routes.js';
import { unitRoutes } from './units/routes.js';

const routes = [...companyRoutes, ...memberRoutes, ...unitRoutes, ...importRoutes];

export const adminFeature = { routes: routes.map((route) => ({ ...route, access: 'admin' })) };
