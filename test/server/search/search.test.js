import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@intray/rules/limits.js';
import { isSearchableQuery, matchesSearchQuery } from '@intray/rules/search.js';
import fc from 'fast-check';
import { addReaders, removeReaders } from '../../../server/src/common/access.js';
import { claimRecordId } from '../../../server/src/common/recordIds.js';
import { indexItem } from '../../../server/src/common/search/indexing.js';
import { runTransaction } from '../../../server/src/lib/transactions.js';
import { assertProperty } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

const addItem = (reader, { module = 'note', title = '', text, ageDays = 0 }) =>
  runTransaction(server.context, async (tx) => {
    const { id } = await claimRecordId(tx, reader, module);
    const createdAt = new Date(tx.clock.now() - ageDays * DAY_MS);
    await addReaders(tx, id, [reader.id]);
    await indexItem(tx, { module, itemId: id, title, texts: [text], createdAt });
    return id;
  });

const requestSearch = (member, params) => member.get(`/search?${new URLSearchParams(params)}`);

async function findAllIds(member, params) {
  const ids = [];
  for (let page = 1; ; page += 1) {
    const { items, hasMore } = await requestSearch(member, { ...params, page });
    ids.push(...items.map((item) => item.sourceId));
    if (!hasMore) return ids;
  }
}

test('results equal a brute-force search, newest first, across ten years', async () => {
  const member = await company.addMember('Mina');
  const unit = fc.constantFrom('a', 'B', 'ｂ', ' ', '낙', '찰', '%', '_', '\\', 'Σ', '😀');
  const texts = fc.sample(fc.string({ unit, minLength: 60, maxLength: 200 }), {
    seed: 1,
    numRuns: 120,
  });
  const items = [];
  for (const [index, text] of texts.entries()) {
    items.push({ text, id: await addItem(member, { text, ageDays: index * 31 }) });
  }

  const queries = fc
    .tuple(fc.constantFrom(...texts), fc.nat(50), fc.integer({ min: 2, max: 8 }))
    .map(([text, start, length]) => [...text].slice(start, start + length).join(''))
    .filter(isSearchableQuery);
  await assertProperty(
    fc.asyncProperty(queries, async (q) => {
      const expected = items.filter(({ text }) => matchesSearchQuery(text, q)).map(({ id }) => id);
      assert.deepEqual(await findAllIds(member, { q }), expected);
    }),
    100,
  );
});

test('a page holds 20 results', async () => {
  const member = await company.addMember('Mina');
  for (let index = 0; index < 21; index += 1) await addItem(member, { text: 'budget' });
  const { items, hasMore } = await requestSearch(member, { q: 'budget' });
  assert.deepEqual([items.length, hasMore], [20, true]);
});

test('a query of one character is refused', async () => {
  await assert.rejects(requestSearch(company.admin, { q: ' a ' }), { status: 400 });
});

test('the module filter narrows the results', async () => {
  const member = await company.addMember('Mina');
  await addItem(member, { module: 'note', text: 'budget' });
  const reportId = await addItem(member, { module: 'report', text: 'budget' });
  assert.deepEqual(await findAllIds(member, { q: 'budget', modules: 'report,mail' }), [reportId]);
});

test('search follows a reader who is added and then removed', async () => {
  const colleague = await company.addMember('Tom');
  const id = await addItem(company.admin, { text: 'budget' });
  assert.deepEqual(await findAllIds(colleague, { q: 'budget' }), []);
  await addReaders(server.context, id, [colleague.id]);
  assert.deepEqual(await findAllIds(colleague, { q: 'budget' }), [id]);
  await removeReaders(server.context, [id], [colleague.id]);
  assert.deepEqual(await findAllIds(colleague, { q: 'budget' }), []);
});

test('a result names its author', async () => {
  const member = await company.addMember('Ann Author');
  await addItem(member, { title: 'Daily sales', text: 'Four visits' });
  const { items } = await requestSearch(member, { q: 'visits' });
  assert.equal(items[0].authorId, member.id);
});

test('the excerpt shows a match that is deep inside a long text', async () => {
  const member = await company.addMember('Mina');
  await addItem(member, { title: 'Tender', text: `${'filler '.repeat(2000)}최종낙찰가 확인` });
  const { items } = await requestSearch(member, { q: '낙찰' });
  assert.match(items[0].excerpt, /^….*최종낙찰가 확인$/);
});
