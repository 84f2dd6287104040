import { isDeadlockError } from './database.js';
import { sendEvents } from './events.js';
import { createQueryRunner } from './queries.js';

const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs `action(tx)` in one transaction. `tx` is `context` with `db` bound to that transaction.
 * A nested call joins the outer transaction. A deadlock victim is run again, so `action` must
 * have no effects outside the database.
 */
export async function runTransaction(context, action) {
  if (context.pendingEvents) return action(context);
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(context, action);
    } catch (error) {
      if (!isDeadlockError(error) || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

async function attemptTransaction(context, action) {
  const client = await context.database.pool.connect();
  const tx = { ...context, db: createQueryRunner(client), pendingEvents: [] };
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await action(tx);
    // Pipelined, so that locks are released one round trip sooner. After an error, COMMIT rolls back.
    await Promise.all([sendEvents(tx.db, tx.pendingEvents), client.query('COMMIT')]);
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error makes the pool discard the connection.
    client.release(rollbackError);
  }
}
