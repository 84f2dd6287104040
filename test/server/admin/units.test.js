import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_UNIT_DEPTH } from '@intray/rules/org/limits.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
const { admin } = company;
after(server.close);

const addUnit = (fields) => admin.post('/org/units', { name: createRandomName('unit'), ...fields });

async function listChildNames(parent) {
  const { units } = await admin.get('/org');
  return units.filter(({ parentId }) => parentId === parent.id).map(({ name }) => name);
}

async function addUnitWithChildren(names) {
  const parent = await addUnit();
  const children = [];
  for (const name of names) children.push(await addUnit({ name, parentId: parent.id }));
  return { parent, children };
}

test('order moves a unit among its siblings', async () => {
  const { parent, children } = await addUnitWithChildren(['C', 'B', 'A']);
  await admin.patch(`/org/units/${children[2].id}`, { order: 1 });
  assert.deepEqual(await listChildNames(parent), ['C', 'A', 'B']);
});

test('a rename keeps the order', async () => {
  const { parent, children } = await addUnitWithChildren(['A', 'B']);
  await admin.patch(`/org/units/${children[0].id}`, { name: 'Z' });
  assert.deepEqual(await listChildNames(parent), ['Z', 'B']);
});

test('a unit cannot be moved below its own child', async () => {
  const { parent, children } = await addUnitWithChildren(['Child']);
  await assert.rejects(admin.patch(`/org/units/${parent.id}`, { parentId: children[0].id }), {
    fields: { parentId: 'A unit cannot be moved inside itself' },
  });
});

test('two simultaneous moves cannot form a cycle', async () => {
  const [first, second] = [await addUnit(), await addUnit()];
  const responses = await Promise.all([
    admin.request('PATCH', `/org/units/${first.id}`, { parentId: second.id }),
    admin.request('PATCH', `/org/units/${second.id}`, { parentId: first.id }),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('nesting beyond the depth limit is refused', async () => {
  let parentId = null;
  for (let depth = 0; depth < MAX_UNIT_DEPTH; depth += 1)
    parentId = (await addUnit({ parentId })).id;
  await assert.rejects(addUnit({ parentId }), { status: 400 });
});

test('siblings cannot share a name', async () => {
  const { parent } = await addUnitWithChildren(['Sales']);
  await assert.rejects(addUnit({ name: 'sales', parentId: parent.id }), { status: 400 });
});

test('a member of another company cannot be a head', async () => {
  const other = await server.createCompany();
  await assert.rejects(addUnit({ headId: other.admin.id }), { status: 400 });
});

test('a unit with an active member is not deleted', async () => {
  const unit = await addUnit();
  await company.addMember('Mina', { unitId: unit.id });
  await assert.rejects(admin.delete(`/org/units/${unit.id}`), { code: 'unit_not_empty' });
});

test('a unit with only deactivated members is deleted', async () => {
  const { parent, children } = await addUnitWithChildren(['Closed']);
  const member = await company.addMember('Mina', { unitId: children[0].id });
  await company.deactivateMember(member);
  await admin.delete(`/org/units/${children[0].id}`);
  assert.deepEqual(await listChildNames(parent), []);
});
