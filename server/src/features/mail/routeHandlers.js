import { runTransaction } from '../../lib/transactions.js';

/** Returns a route handler that runs `action(tx, member, body)` in one transaction. */
export const createActionHandler =
  (action) =>
  ({ context, member, body }) =>
    runTransaction(context, (tx) => action(tx, member, body));

/** The same for a route with an `:id`: `action(tx, member, id, body)`. */
export const createItemActionHandler =
  (action) =>
  ({ context, member, params, body }) =>
    runTransaction(context, (tx) => action(tx, member, params.id, body));

/** Returns a route handler for a bounded list that `listItems(context, member)` returns whole. */
export const createListHandler =
  (listItems) =>
  async ({ context, member }) => ({ items: await listItems(context, member), nextCursor: null });
