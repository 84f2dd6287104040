import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect } from '@playwright/test';
import { createInbox, readMailFixture } from '../support/incomingMail.js';
import { expectAccessible } from './support/accessibility.js';
import {
  addRecipient,
  getButton,
  getInput,
  getText,
  openModule,
  openSetting,
} from './support/actions.js';
import { test } from './support/fixtures.js';

const REPLY_HTML = `<table width="900"><tr><td>Ten bags, please.
  <a href="https://cafe.example/order">See the order</a></td></tr></table>
  <br>-----Original Message-----<br>How many bags?`;

async function openMail(page, subject) {
  await openModule(page, 'Mail');
  await getText(page, subject).first().click();
  return page.frameLocator('iframe[title="Mail content"]');
}

test('a wide HTML reply fits the screen, expands its history and opens its link', async ({
  server,
  company,
  openApp,
}) => {
  const { member, receiveComposed } = await createInbox(server, company);
  const { subject } = await receiveComposed({ subject: 'Re: Winter order', html: REPLY_HTML });
  const page = await openApp(member);
  const content = await openMail(page, subject);
  await expect(content.getByRole('table')).toBeInViewport({ ratio: 1 });

  await expect(content.getByText('How many bags?')).toHaveCount(0);
  await getButton(page, 'Show quoted text').click();
  await expect(content.getByText('How many bags?')).toBeInViewport({ ratio: 1 });

  await page.context().route('https://cafe.example/**', (route) => route.fulfill({ body: '' }));
  const [linkedPage] = await Promise.all([
    page.context().waitForEvent('page'),
    content.getByRole('link').click(),
  ]);
  await expect(linkedPage).toHaveURL('https://cafe.example/order');
});

test('the host of a remote image is contacted only after Show images', async ({
  server,
  company,
  openApp,
}) => {
  let connectionCount = 0;
  const imageHost = createServer((socket) => {
    connectionCount += 1;
    socket.destroy();
  });
  await once(imageHost.listen(0, '127.0.0.1').unref(), 'listening');
  const html = `<img src="https://127.0.0.1:${imageHost.address().port}/logo.png" alt="Our logo">`;
  const { member, receiveComposed } = await createInbox(server, company);
  const { subject } = await receiveComposed({ subject: 'Winter offer', html });

  const page = await openApp(member);
  const content = await openMail(page, subject);
  await expect(content.getByText('Our logo')).toBeVisible();
  await expectAccessible(page);
  expect(connectionCount).toBe(0);

  await getButton(page, 'Show images').click();
  await expect.poll(() => connectionCount).toBeGreaterThan(0);
  imageHost.close();
});

test('an inline image loads without a tap', async ({ server, company, openApp }) => {
  const { member, receiveRaw } = await createInbox(server, company);
  const { subject } = await receiveRaw(readMailFixture('cid-image-no-disposition.eml'));
  const content = await openMail(await openApp(member), subject);
  await expect(content.locator('img')).toHaveJSProperty('naturalWidth', 32);
});

test('an administrator maps sales@ to a member, who then gets its mail', async ({
  server,
  company,
  openApp,
}) => {
  const { member, receiveComposed } = await createInbox(server, company);
  const address = `sales@${company.domain}`;
  const page = await openApp(company.admin);
  await openSetting(page, 'Admin', 'Shared addresses');

  await getButton(page, 'Add an address').click();
  await getInput(page, 'Address').fill('Sales');
  await addRecipient(page, 'Members', member.name);
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, `${address} ${member.name}`)).toBeVisible();

  expect((await receiveComposed({ to: address, text: 'Hello' })).to).toEqual([address]);
});
