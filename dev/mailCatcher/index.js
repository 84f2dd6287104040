import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { sendDownload } from '../../server/src/lib/http/downloads.js';
import { startSmtpSink } from '../localServer/smtpSink.js';
import { renderCatcherPage } from './page.js';

/** Stands in for the company's relay, and shows what it received on a page at `port`. */
export async function startMailCatcher({ port }) {
  const sink = await startSmtpSink();
  const http = Fastify({ forceCloseConnections: true });

  async function parseMessage(index) {
    const { to, raw } = sink.messages[index];
    return { index, recipients: to, mail: await simpleParser(raw) };
  }

  http.get('/', async (request, reply) => {
    const messages = await Promise.all(sink.messages.map((_, index) => parseMessage(index)));
    return reply.type('text/html; charset=utf-8').send(renderCatcherPage(messages.reverse()));
  });
  http.get('/messages/:index/files/:fileIndex', async ({ params }, reply) => {
    const { mail } = await parseMessage(params.index);
    const { filename = 'file', contentType, content } = mail.attachments[params.fileIndex];
    return sendDownload(reply, { name: filename, mime: contentType, content });
  });

  return {
    url: await http.listen({ host: '127.0.0.1', port }),
    smtpUrl: sink.url,
    close: () => Promise.all([http.close(), sink.close()]),
  };
}
