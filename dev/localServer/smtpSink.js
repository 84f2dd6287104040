import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts a loopback SMTP server that keeps what it receives in `messages`, as `{from, to, raw}`.
 * `handlers` adds or replaces smtp-server handlers such as `onRcptTo`.
 */
export async function startSmtpSink(handlers = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map((recipient) => recipient.address);
      buffer(stream).then((raw) => {
        messages.push({ from: envelope.mailFrom.address, to, raw });
        done();
      }, done);
    },
    ...handlers,
  });
  // A client that disconnects in mid-message is not a fault of the sink.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
