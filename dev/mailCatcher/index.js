import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { sendDownload } from '../../server/src/lib/http/downloads.js';
import { startSmtpSink } from '../localServer/smtpSink.js';
import { renderCatcherPage } from './page.js';
import { sendReply } from './reply.js';

/**
 * Stands in for the company's relay, and shows what it received on a page at `port`. A reply
 * written there goes to `inboundSmtpPort`, as if it came through the company's gateway.
 */
export async function startMailCatcher({ port, inboundSmtpPort }) {
  const sink = await startSmtpSink();
  const http = Fastify({ forceCloseConnections: true });
  http.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, parseForm);

  async function parseMessage(index) {
    const { to, raw } = sink.messages[index];
    return { index, recipients: to, mail: await simpleParser(raw) };
  }

  http.get('/', async ({ query }, reply) => {
    const messages = await Promise.all(sink.messages.map((_, index) => parseMessage(index)));
    return reply
      .type('text/html; charset=utf-8')
      .send(renderCatcherPage(messages.reverse(), query.notice));
  });
  http.get('/messages/:index/files/:fileIndex', async ({ params }, reply) => {
    const { mail } = await parseMessage(params.index);
    const { filename = 'file', contentType, content } = mail.attachments[params.fileIndex];
    return sendDownload(reply, { name: filename, mime: contentType, content });
  });
  http.post('/messages/:index/reply', async ({ params, body }, reply) => {
    const { mail } = await parseMessage(params.index);
    const notice = await sendReply(inboundSmtpPort, mail, body).then(
      ({ accepted }) => `Reply delivered to ${accepted.join(', ')}.`,
      (error) => `The reply was not delivered. ${error.message}`,
    );
    return reply.redirect(`/?${new URLSearchParams({ notice })}`, 303);
  });

  return {
    url: await http.listen({ host: '127.0.0.1', port }),
    smtpUrl: sink.url,
    close: () => Promise.all([http.close(), sink.close()]),
  };
}

const parseForm = async (request, text) => Object.fromEntries(new URLSearchParams(text));
