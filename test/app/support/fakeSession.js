import { randomUUID } from 'node:crypto';
import { http } from '../../../app/src/api/client';
import { EchoSocket } from '../../fakes/EchoSocket';
import { createFakeRoutes } from '../../fakes/fakeRoutes';

/** Points the app at fake `routes` and an echo socket, with a new random member. */
export function installFakeServer(routes = {}) {
  const member = { id: randomUUID(), name: 'Mina Seo', email: 'mina@acme.test', active: true };
  const company = {
    name: 'Acme',
    timeZone: 'Asia/Seoul',
    workingDays: [1, 2, 3, 4, 5],
    holidays: [],
    domains: ['acme.test'],
    externalMailAllowed: true,
    externalMailApproverIds: [],
  };
  const server = createFakeRoutes({
    'POST /auth/sign-in': { token: randomUUID(), member, company },
    'GET /me': { member, company },
    'GET /org': { units: [], members: [member] },
    'GET /home': {},
    ...routes,
  });
  http.defaults.adapter = server.adapter;
  globalThis.WebSocket = EchoSocket;
  server.login = { companyCode: randomUUID(), userId: randomUUID(), password: randomUUID() };
  return server;
}
