import { toInstant } from '@intray/rules/dates.js';
import readExcelFile from 'read-excel-file/node';
import { MONDAY } from '../../support/salesTeam.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import { COMPANY_MARKER } from './policies.js';

const REQUEST_PARTS = ['params', 'query', 'body', 'headers', 'fileText', 'expectedText'];

/** The rows about report duties need the morning of a working day. */
export async function startAccessServer() {
  const server = await startTestServer();
  await server.setTime(toInstant(MONDAY, '09:00', 'Asia/Seoul'));
  return server;
}

/** Adds members to `company` and makes the record of `row`. Returns `{fixture, request, forgeRequest}`. */
export async function prepareRow(server, company, row) {
  const fixture = {
    server,
    company,
    owner: await company.addMember(`Owner ${COMPANY_MARKER}`),
    reader: await company.addMember(`Reader ${COMPANY_MARKER}`),
    admin: await company.addMember(`Admin ${COMPANY_MARKER}`, { role: 'admin' }),
  };
  const record = await row.create?.(fixture);
  const request = { operation: row.operation, params: record };
  for (const part of REQUEST_PARTS.filter((name) => row[name])) {
    request[part] = typeof row[part] === 'function' ? row[part]({ ...fixture, record }) : row[part];
  }
  const forgeRequest = () => ({ ...request, ...row.forged?.({ ...fixture, record }) });
  return { fixture, request, forgeRequest };
}

/** Sends `request` as `caller`, by HTTP or on the socket. Resolves to `{status, text}`. */
export async function sendRequest(server, caller, request) {
  const [method, target] = request.operation.split(' ');
  const response =
    method === 'EVENT'
      ? await sendEvent(server, caller, target, request.body)
      : await caller.request(
          method,
          buildPath(target, request),
          buildBody(request),
          request.headers,
        );
  return { status: response.status, text: await readResponseText(response) };
}

async function readResponseText({ headers, body }) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  const isWorkbook = headers.get('content-type')?.includes('spreadsheet');
  return isWorkbook ? JSON.stringify(await readExcelFile(body)) : String(body);
}

export function buildPath(url, { params, query }) {
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(toText(params[name])));
  const entries = Object.entries(query ?? {}).map(([name, value]) => [name, toText(value)]);
  return `${path}?${new URLSearchParams(entries)}`;
}

// Cut, because Node refuses a URL beyond 16 KB before any route sees it.
const toText = (value) =>
  (typeof value === 'string' ? value : `${JSON.stringify(value)}`).slice(0, 3000).toWellFormed();

function buildBody({ body, fileText }) {
  if (!fileText) return body;
  const form = new FormData();
  form.append('file', new Blob([fileText]), 'members.csv');
  return form;
}

// A caller who has joined a meeting has the `connection` that did so.
async function sendEvent(server, caller, type, data) {
  let { connection } = caller;
  try {
    connection ??= await openTestSocket(server, caller);
  } catch (error) {
    return { status: Number(/server response: (\d+)/.exec(error.message)[1]), body: {} };
  }
  const frame = await connection.sendRequest(type, data);
  if (!caller.connection) connection.socket.close();
  return { status: frame.data.status ?? 200, body: frame.data };
}
