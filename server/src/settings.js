import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { isLoopbackHost } from '@intray/rules/hosts.js';
import { MEGABYTE } from '@intray/rules/limits.js';
import { StartupError } from './lib/errors.js';

const SECRET_KEY_BYTES = 32;
const MAX_PORT = 65535;
const MAX_MAIL_MEGABYTES = 500;

/** Parses the server's settings from `env`, or throws a StartupError that names the wrong one. */
export function parseSettings(env) {
  const settings = {
    ...parseDatabaseSettings(env),
    filesDirectory: readSetting(env, 'FILES_DIR', prepareDirectory),
    publicUrl: readSetting(env, 'PUBLIC_URL', parsePublicUrl),
    smtpUrl: readSetting(env, 'SMTP_URL', (text) => parseUrl(text, ['smtp:', 'smtps:']).href),
    host: readSetting(env, 'HOST', String, '127.0.0.1'),
    port: readSetting(env, 'PORT', parsePort, 4000),
    tls: parseTlsSettings(env),
    trustedProxies: readSetting(env, 'TRUSTED_PROXIES', parseNetworks, []),
    inboundSmtpPort: readSetting(env, 'INBOUND_SMTP_PORT', parsePort, null),
    inboundSmtpAllow: readSetting(env, 'INBOUND_SMTP_ALLOW', parseNetworks, ['127.0.0.0/8', '::1']),
    mailMaxBytes: readSetting(env, 'MAIL_MAX_MB', parseMegabytes, 50 * MEGABYTE),
    allowedOrigins: readSetting(env, 'ALLOWED_ORIGINS', parseOrigins, []),
    iceServers: readSetting(env, 'ICE_SERVERS', parseIceServers, []),
  };
  if (!isLoopbackHost(settings.host) && !settings.tls && settings.trustedProxies.length === 0) {
    throw new StartupError(
      `HOST: ${settings.host} is not loopback, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES`,
    );
  }
  return settings;
}

export const parseDatabaseSettings = (env) => ({
  databaseUrl: readSetting(env, 'DATABASE_URL', parseDatabaseUrl),
  secretKey: readSetting(env, 'SECRET_KEY', parseSecretKey),
});

function readSetting(env, name, parse, defaultValue) {
  const text = env[name]?.trim();
  if (!text && defaultValue !== undefined) return defaultValue;
  if (!text) throw new StartupError(`${name}: this setting is required`);
  try {
    return parse(text);
  } catch (error) {
    throw new StartupError(`${name}: ${error.message}`);
  }
}

function parseTlsSettings(env) {
  if (!env.TLS_CERT_FILE && !env.TLS_KEY_FILE) return null;
  const cert = readSetting(env, 'TLS_CERT_FILE', (path) => readFileSync(path));
  const key = readSetting(env, 'TLS_KEY_FILE', (path) => readFileSync(path));
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new StartupError(`TLS_CERT_FILE, TLS_KEY_FILE: not a matching PEM pair (${error.code})`);
  }
  return { cert, key };
}

function parseDatabaseUrl(text) {
  if (!/^postgres(ql)?:\/\//.test(text)) throw new Error('expected a postgresql:// URL');
  return text;
}

function parseSecretKey(text) {
  const key = Buffer.from(text, 'base64');
  if (key.length !== SECRET_KEY_BYTES || !/^[\w+/-]+=?$/.test(text)) {
    throw new Error(`expected ${SECRET_KEY_BYTES} bytes in base64 (openssl rand -base64 32)`);
  }
  return key;
}

function prepareDirectory(path) {
  mkdirSync(path, { recursive: true, mode: 0o700 });
  accessSync(path, constants.W_OK);
  return resolve(path);
}

function parseUrl(text, protocols) {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url?.hostname || !protocols.includes(url.protocol)) {
    throw new Error(`expected a URL that starts with ${protocols.join('// or ')}//`);
  }
  return url;
}

function parsePublicUrl(text) {
  const url = parseUrl(text, ['https:', 'http:']);
  if (url.protocol === 'http:' && !isLoopbackHost(url.hostname)) {
    throw new Error(`host ${url.hostname} is not loopback, so the URL must use https://`);
  }
  return (url.origin + url.pathname).replace(/\/$/, '');
}

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`expected a port from 0 to ${MAX_PORT}, got "${text}"`);
  }
  return Number(text);
}

function parseMegabytes(text) {
  if (!(Number(text) > 0 && Number(text) <= MAX_MAIL_MEGABYTES)) {
    throw new Error(`expected a number above 0 and at most ${MAX_MAIL_MEGABYTES}, got "${text}"`);
  }
  return Math.round(Number(text) * MEGABYTE);
}

const splitList = (text) => text.split(/[\s,]+/).filter(Boolean);

const parseOrigins = (text) =>
  splitList(text).map((origin) => parseUrl(origin, ['https:', 'http:']).origin);

function parseNetworks(text) {
  const networks = splitList(text);
  for (const network of networks) {
    const [address, prefix = '0'] = network.split('/');
    const maxPrefix = isIP(address) === 4 ? 32 : 128;
    if (!isIP(address) || !/^\d+$/.test(prefix) || Number(prefix) > maxPrefix) {
      throw new Error(`expected IP addresses or CIDR ranges, got "${network}"`);
    }
  }
  return networks;
}

// A JSON array of RTCIceServer objects, or a list of URLs for servers that need no credentials.
function parseIceServers(text) {
  const servers = text.startsWith('[')
    ? JSON.parse(text)
    : splitList(text).map((urls) => ({ urls }));
  const urls = servers.flatMap((server) => server?.urls);
  if (!urls.every((url) => /^(stun|turn)s?:./.test(url))) {
    throw new Error('expected every "urls" entry to start with stun:, stuns:, turn: or turns:');
  }
  return servers;
}
