import { companyRoutes } from './companyRoutes.js';
import { memberRoutes } from './members/routes.js';
import { unitRoutes } from './units/routes.js';

const routes = [...companyRoutes, ...memberRoutes, ...unitRoutes];

export const adminFeature = { routes: routes.map((route) => ({ ...route, access: 'admin' })) };
