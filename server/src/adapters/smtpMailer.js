import { isLoopbackHost } from '@intray/rules/hosts.js';
import { SECOND_MS } from '@intray/rules/limits.js';
import nodemailer from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_ENCODED_WORD_LENGTH = 60;
const DEFAULT_SEND_TIMEOUT_MS = 60 * SECOND_MS;

export function createSmtpMailer(smtpUrl) {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackHost(url.hostname);
  const transport = nodemailer.createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    // Destroys the socket on close, so that no buffered data leaves after an abort.
    socketCloseTimeout: 0,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    /**
     * Sends a nodemailer message. Resolves even if only some recipients were accepted.
     * When `message.signal` aborts, the connection ends at whatever stage it has reached.
     */
    sendMessage: ({ signal = AbortSignal.timeout(DEFAULT_SEND_TIMEOUT_MS), ...message }) =>
      transport.sendMail({ ...message, subject: escapeSubject(message.subject), signal }),
  };
}

// nodemailer leaves an ASCII subject as it is, and readers would decode any "=?...?=" in it.
const escapeSubject = (subject) =>
  subject?.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
