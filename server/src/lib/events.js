import pg from 'pg';
import sql from 'sql-template-tag';

const CHANNEL = 'intray_events';
// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES = 7900;
const RECONNECT_DELAY_MS = 1000;

/** Sends `events` to every server process when the transaction of `db` commits. */
export async function sendEvents(db, events) {
  if (events.length === 0) return;
  await db.execute(sql`
    SELECT pg_notify(${CHANNEL}, payload) FROM unnest(${packEvents(events)}::text[]) AS payload`);
}

function packEvents(events) {
  const batches = [];
  let batchBytes = Infinity;
  for (const event of events) {
    const json = JSON.stringify(event);
    const eventBytes = Buffer.byteLength(json) + 1;
    if (batchBytes + eventBytes > MAX_PAYLOAD_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1).push(json);
    batchBytes += eventBytes;
  }
  return batches.map((batch) => `[${batch.join(',')}]`);
}

/**
 * Calls `onEvent` forevery committed event, and `onReconnect` after a gap in which events may
 * have been missed. Resolves to a function that stops listening.
 */
export async function listenForEvents({ database, log }, { onEvent, onReconnect }) {
  let client;
  let reconnectTimer;
  let isStopped = false;
  const logError = (error) => log.warn({ err: error }, 'event listener connection error');

  async function connectListener() {
    client = new pg.Client(database.config);
    client.on('error', logError);
    client.on('notification', ({ payload }) => JSON.parse(payload).forEach(onEvent));
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  function scheduleReconnect() {
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => connectListener().then(onReconnect, logError),
      RECONNECT_DELAY_MS,
    );
  }

  await connectListener();
  return async function stopListening() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
