import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { waitUntil } from '../../support/waitUntil.js';

export const buildUploadRequest = (sizeBytes) => ({
  path: '/files',
  contentType: 'multipart/form-data; boundary=part',
  body: Buffer.concat([
    Buffer.from('--part\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n'),
    Buffer.alloc(sizeBytes),
    Buffer.from('\r\n--part--\r\n'),
  ]),
});

/**
 * POSTs the first `sentBytes` of `request.body`, by default all of it. Like a phone's HTTP client,
 * it waits for the write to finish before it reads the response.
 */
export async function sendRawRequest(server, member, request, sentBytes) {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  await once(socket, 'connect');
  const head = [
    `POST ${request.path} HTTP/1.1`,
    'Host: 127.0.0.1',
    `Authorization: Bearer ${member.token}`,
    `Content-Type: ${request.contentType}`,
    `Content-Length: ${request.body.length}`,
  ];
  socket.write(`${head.join('\r\n')}\r\n\r\n`);
  await promisify(socket.write.bind(socket))(request.body.subarray(0, sentBytes));

  return {
    readStatus: async () => Number(String(await waitUntil(() => socket.read())).split(' ')[1]),
    close: () => socket.destroy(),
  };
}
