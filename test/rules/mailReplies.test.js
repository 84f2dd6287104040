import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createForwardQuote,
  createReplyQuote,
  splitQuotedHistory,
} from '@intray/rules/mail/quoting.js';
import {
  createForwardSubject,
  createReplySubject,
  getReplyAllRecipients,
  getReplyRecipients,
} from '@intray/rules/mail/replies.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const MEMBER = { id: 'member-id', email: 'me@company.example' };
const MAIL = {
  senderId: null,
  from: { name: 'Sam', address: 'sam@cafe.example' },
  to: [MEMBER.email, 'tom@company.example'],
  cc: ['ana@cafe.example', 'sam@cafe.example'],
  bcc: ['hidden@company.example'],
  replyTo: [],
  names: {},
  subject: 'Order',
  body: 'Ten bags',
};

test('a reply goes to Reply-To if there is one', () => {
  const replyTo = ['orders@cafe.example'];
  assert.deepEqual(getReplyRecipients({ ...MAIL, replyTo }, MEMBER).to, replyTo);
});

test("a reply to one's own mail goes to its recipients", () => {
  const ownMail = { ...MAIL, senderId: MEMBER.id, to: ['tom@company.example'] };
  assert.deepEqual(getReplyRecipients(ownMail, MEMBER).to, ownMail.to);
});

test('a reply to all has everyone once, without oneself or Bcc', () => {
  assert.deepEqual(getReplyAllRecipients(MAIL, MEMBER), {
    to: ['sam@cafe.example', 'tom@company.example'],
    cc: ['ana@cafe.example'],
  });
});

test('reply prefixes do not accumulate, in any language', () => {
  for (const subject of ['Order', 'RE: re: Order', '답장: AW: Order', 'Re[2]: 回复：Order']) {
    assert.equal(createReplySubject(subject), 'Re: Order');
  }
});

test('a forwarded reply keeps its Re:', () => {
  assert.equal(createForwardSubject('FW: Re: Order'), 'Fwd: Re: Order');
});

test('a word that only starts like a prefix stays', () => {
  assert.equal(createReplySubject('답장: Reminder: tasting'), 'Re: Reminder: tasting');
});

const HISTORIES = {
  'a wrapped attribution':
    'On Tue, 5 Jan 2027 at 09:00, Sam <\nsam@cafe.example> wrote:\n\n> Ten bags',
  'a Korean attribution':
    '2027년 1월 5일 (화) 오전 9:00, Sam <sam@cafe.example>님이 작성:\n> Ten bags',
  'an Original Message line': '-----Original Message-----\nFrom: Sam\n\nTen bags',
  'a header block': '________________\n보낸 사람: Sam\n보낸 날짜: 2027년 1월 5일\n\nTen bags',
};

for (const [description, quotedText] of Object.entries(HISTORIES)) {
  test(`history with ${description} is split off`, () => {
    assert.deepEqual(splitQuotedHistory(`Thanks\n\n${quotedText}\n`), {
      text: 'Thanks',
      quotedText,
    });
  });
}

const UNFOLDED_BODIES = {
  'an answer between quotes': 'See below\n> How many?\nTen',
  'a body that is all quotation': '> Ten bags',
  'forwarded mail': `Please handle\n\n${createForwardQuote(MAIL, '5 Jan')}`,
};

for (const [description, body] of Object.entries(UNFOLDED_BODIES)) {
  test(`${description} is not folded`, () => {
    assert.deepEqual(splitQuotedHistory(body), { text: body, quotedText: '' });
  });
}

const bodyArbitrary = fc
  .array(fc.oneof(fc.string(), fc.constantFrom(...Object.values(HISTORIES))))
  .map((lines) => lines.join('\n'));

test('splitting loses nothing but white space', () =>
  assertProperty(
    fc.property(bodyArbitrary, (body) => {
      const { text, quotedText } = splitQuotedHistory(body);
      assert.equal((text + quotedText).replace(/\s/g, ''), body.replace(/\s/g, ''));
    }),
  ));

test('our own quote of any mail is folded', () =>
  assertProperty(
    fc.property(bodyArbitrary, (body) => {
      const reply = `Thanks\n\n${createReplyQuote({ ...MAIL, body }, '5 Jan')}`;
      assert.equal(splitQuotedHistory(reply).text, 'Thanks');
    }),
  ));
