import { once } from 'node:events';
import { BlockList, isIPv6 } from 'node:net';
import { isLoopbackHost } from '@intray/rules/hosts.js';
import { MAX_SMTP_CONNECTION_COUNT } from '@intray/rules/incomingMail/limits.js';
import { MAX_RECIPIENT_COUNT, SECOND_MS } from '@intray/rules/limits.js';
import { SMTPServer } from 'smtp-server';
import { StartupError } from '../lib/errors.js';

const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

class SmtpError extends Error {
  constructor(responseCode, message) {
    super(message);
    this.responseCode = responseCode;
  }
}

/**
 * Accepts mail from the company's gateway for `receiver`, the result of `createMailReceiver`.
 * Resolves to `{port, close}`.
 */
export async function startSmtpListener({ settings, receiver, log }) {
  const isAllowedGateway = createNetworkMatcher(settings.inboundSmtpAllow);

  function checkGateway({ remoteAddress }) {
    if (isAllowedGateway(remoteAddress)) return;
    log.warn({ remoteAddress }, 'refused an SMTP client that is not in INBOUND_SMTP_ALLOW');
    throw new SmtpError(554, `Client ${remoteAddress} is not an allowed gateway`);
  }

  function checkEncryption(sender, { secure, remoteAddress }) {
    if (secure || isLoopbackHost(remoteAddress)) return;
    const reason = settings.tls ? 'send STARTTLS first' : 'this server has no TLS_CERT_FILE';
    throw new SmtpError(530, `TLS is required: ${reason}`);
  }

  async function resolveRecipient(recipient) {
    recipient.mailboxes = await receiver.findMailboxes(recipient.address);
    if (recipient.mailboxes.length === 0) throw new SmtpError(550, 'No such recipient here');
  }

  async function receiveData(stream, { envelope }) {
    try {
      await receiver.receiveMessage({
        envelopeFrom: envelope.mailFrom.address,
        mailboxes: envelope.rcptTo.flatMap((recipient) => recipient.mailboxes),
        content: readWithinSizeLimit(stream),
      });
    } catch (error) {
      throw stream.sizeExceeded ? new SmtpError(552, 'Message exceeds MAIL_MAX_MB') : error;
    }
  }

  // smtp-server would answer an unexpected error with a permanent 550, which loses the message.
  function toSmtpError(error) {
    if (error instanceof SmtpError) return error;
    log.error({ err: error }, 'incoming mail was not accepted');
    return new SmtpError(451, 'Temporary local error, try again later');
  }

  const toCallbackHandler =
    (handler) =>
    (...args) => {
      const callback = args.pop();
      const runHandler = async () => handler(...args);
      runHandler().then(callback, (error) => callback(toSmtpError(error)));
    };

  const server = new SMTPServer({
    ...settings.tls,
    name: new URL(settings.publicUrl).hostname,
    disabledCommands: settings.tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    size: settings.mailMaxBytes,
    rejectOversized: true,
    maxClients: MAX_SMTP_CONNECTION_COUNT,
    maxRecipients: MAX_RECIPIENT_COUNT,
    // The gateway has already screened the client and accepted the sender's address.
    greetingDelay: 0,
    disableReverseLookup: true,
    lenientAddressParsing: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onConnect: toCallbackHandler(checkGateway),
    onMailFrom: toCallbackHandler(checkEncryption),
    onRcptTo: toCallbackHandler(resolveRecipient),
    onData: toCallbackHandler(receiveData),
  });

  const listener = server.listen(settings.inboundSmtpPort, settings.host);
  server.on('error', (error) => log.info({ err: error }, 'SMTP connection error'));
  await once(listener, 'listening').catch((error) => {
    const address = `${settings.host}:${settings.inboundSmtpPort}`;
    throw new StartupError(`INBOUND_SMTP_PORT: cannot listen on ${address} (${error.code})`);
  });

  return {
    port: listener.address().port,
    async close() {
      await new Promise((resolve) => server.close(resolve));
      await receiver.close();
    },
  };
}

// smtp-server replies only after the stream has ended, so it is drained when reading stops early.
async function* readWithinSizeLimit(stream) {
  try {
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      if (stream.sizeExceeded)
        throw new RangeError(`Message size ${stream.byteLength} is too large`);
      yield chunk;
    }
  } finally {
    stream.resume();
  }
}

function createNetworkMatcher(networks) {
  const getFamily = (address) => (isIPv6(address) ? 'ipv6' : 'ipv4');
  const list = new BlockList();
  for (const network of networks) {
    const [address, prefix] = network.split('/');
    if (prefix) list.addSubnet(address, Number(prefix), getFamily(address));
    else list.addAddress(address, getFamily(address));
  }
  return (address) => list.check(address, getFamily(address));
}
