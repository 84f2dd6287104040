// The token is in the fragment, so it reaches the server only in the bodies of these requests.
const linkToken = location.hash.slice(1);
let unlockToken = '';

export const getLinkInfo = () => postJson('info', { token: linkToken });
export const requestPassword = () => postJson('request-password', { token: linkToken });
export const requestExtension = () => postJson('request-extension', { token: linkToken });
export const sendReply = (reply) => postJson('reply', reply);
export const downloadFile = async (id) => (await sendRequest(`files/${id}`)).blob();

export async function unlockMail(password) {
  const mail = await postJson('unlock', { token: linkToken, password });
  unlockToken = mail.unlockToken;
  return mail;
}

export async function uploadFile(file) {
  const body = new FormData();
  body.append('file', file);
  return (await sendRequest('files', { method: 'POST', body })).json();
}

async function postJson(path, values) {
  const headers = { 'content-type': 'application/json' };
  return (
    await sendRequest(path, { method: 'POST', headers, body: JSON.stringify(values) })
  ).json();
}

async function sendRequest(path, options = {}) {
  const headers = { ...options.headers, 'x-unlock-token': unlockToken };
  const response = await fetch(`secure/${path}`, { ...options, headers }).catch(() => {
    throw new Error('Connection required. Check your network and try again.');
  });
  if (response.ok) return response;
  const body = await response.json().catch(() => ({}));
  const error = new Error(body.message ?? 'The server could not answer. Try again shortly.');
  throw Object.assign(error, { code: body.code, status: response.status });
}
