import { join } from 'node:path';
import { SAMPLE_COMPANY } from '../people.js';

const MINA = `Mina Seo <mina.seo@${SAMPLE_COMPANY.domain}>`;
const DANIEL = `Daniel Cho <daniel.cho@${SAMPLE_COMPANY.domain}>`;
const HOTEL_BUYER = 'Claire Dubois <claire.dubois@namsan-hotel.example>';
const HOTEL_MESSAGE_ID = '<breakfast-blend@namsan-hotel.example>';
const HOTEL_REQUEST =
  'Guests keep asking about the breakfast coffee, so we would like it in the lobby lounge too. Could you quote 60 kg a month, delivered on Tuesdays?';

export const SALES_ADDRESS = `sales@${SAMPLE_COMPANY.domain}`;

/** Returns nodemailer messages with `minutesAgo`, oldest first. `tastingDate` is YYYY-MM-DD. */
export const listSampleMessages = (tastingDate) => [
  {
    minutesAgo: 8700,
    from: 'Seoul Café Week <exhibitors@cafeweek.example>',
    to: DANIEL,
    subject: 'Your stand is confirmed: Hall B, 214',
    text: 'Dear Mr Cho,\n\nStand B214 (6 × 3 m, with water and 32 A power) is reserved for Hanbit Coffee Supply.\n\nPlease register your staff for badges at https://cafeweek.example/badges.\n\nExhibitor Services',
  },
  {
    minutesAgo: 5900,
    from: '박소담 <sodam@cafe-ondo.example>',
    to: MINA,
    subject: '다음 달 원두 발주서 보내드립니다',
    text: '안녕하세요, 카페 온도 박소담입니다.\n\n다음 달 발주서를 첨부합니다. 성수점 오픈으로 하우스 블렌드를 20kg 늘렸습니다.\n첫 납품은 오전 9시 이전으로 부탁드립니다.\n\n감사합니다.\n박소담 드림',
    attachments: [
      {
        filename: '발주서_카페온도.csv',
        content:
          '품목,수량(kg),납품처\n하우스 블렌드,40,연남점\n하우스 블렌드,20,성수점\n디카페인,5,연남점\n',
      },
    ],
  },
  {
    minutesAgo: 4400,
    from: 'Haneul Logistics <dispatch@haneul-logistics.example>',
    to: [DANIEL, MINA],
    subject: 'Delivery summary for last week',
    text: 'Of 46 deliveries, 44 arrived on time. The two late ones are in the attached sheet, and their fees have been credited.\n\nHaneul Logistics dispatch',
    attachments: [
      {
        filename: 'Late deliveries.csv',
        content:
          'Customer,Minutes late,Cause\nNamsan Hotel,35,Loading dock closed\nCafé Ondo,20,Roadworks\n',
      },
    ],
  },
  {
    minutesAgo: 2950,
    from: HOTEL_BUYER,
    to: MINA,
    cc: DANIEL,
    subject: 'Breakfast blend for the lobby lounge',
    messageId: HOTEL_MESSAGE_ID,
    text: `Dear Mina,\n\n${HOTEL_REQUEST}\n\nKind regards,\nClaire Dubois\nFood and Beverage Manager`,
  },
  {
    minutesAgo: 1650,
    from: '최민석 <minseok.choi@daon-foods.example>',
    to: DANIEL,
    subject: '공급 계약 갱신 조건 검토 요청',
    text: '조 부장님, 안녕하세요.\n\n계약 갱신 조건을 정리해 보내드립니다. 단가를 1년간 동결해 주시면 최소 발주량을 월 300kg으로 올릴 수 있습니다.\n검토 후 회신 부탁드립니다.\n\n다온푸드 구매팀 최민석',
    attachments: [
      {
        filename: '계약 갱신 조건.txt',
        content: '1. 계약 기간: 12개월\n2. 최소 발주량: 월 300kg\n3. 결제: 월말 마감 후 30일\n',
      },
    ],
  },
  {
    minutesAgo: 1380,
    from: 'Altura Green Coffee <offers@altura.example>',
    replyTo: 'Camila Restrepo <camila@altura.example>',
    to: [MINA, DANIEL],
    subject: 'New crop: Guji, Huila and Cerrado have landed',
    html: { path: join(import.meta.dirname, 'offerList.html') },
    attachments: [{ path: join(import.meta.dirname, 'harvest.png'), cid: 'harvest' }],
  },
  {
    minutesAgo: 410,
    from: 'Ben Adeyemi <ben@worklight.example>',
    to: [MINA, DANIEL],
    subject: 'Coffee tasting at Worklight',
    text: 'About twenty of our members will join. Please bring two espresso blends and a decaf.\n\nBen',
    attachments: [{ filename: 'Coffee tasting.ics', content: buildTastingInvitation(tastingDate) }],
  },
  {
    minutesAgo: 190,
    from: 'Hana Yoo <hana@millbakery.example>',
    to: SALES_ADDRESS,
    subject: 'Wholesale prices for a new bakery in Mangwon',
    text: 'Hello,\n\nWe open a 30-seat bakery next month and expect to use about 25 kg of beans a month. Could you send your price list? Do you also train staff?\n\nThank you,\nHana Yoo\nMill Bakery',
  },
  {
    minutesAgo: 95,
    from: HOTEL_BUYER,
    to: MINA,
    cc: DANIEL,
    subject: 'Re: Breakfast blend for the lobby lounge',
    inReplyTo: HOTEL_MESSAGE_ID,
    html: `<p>Dear Mina,</p>
      <p>One change: please make it <b>80 kg a month</b>, as the rooftop bar is joining in. We also need:</p>
      <ul><li>one grinder on loan</li><li>a morning of training for six people</li></ul>
      <p style="color:#1f497d">Claire Dubois<br>Food and Beverage Manager, Namsan Hotel</p>
      <blockquote type="cite"><p>Dear Mina,</p><p>${HOTEL_REQUEST}</p></blockquote>`,
  },
  {
    minutesAgo: 25,
    from: 'Joon Baek <joon@slowdrip.example>',
    to: MINA,
    subject: 'Down to our last bag of decaf',
    text: 'Hi Mina,\n\nA book club drank nearly all our decaf. Could 3 kg come with the next van?\n\nJoon',
  },
];

function buildTastingInvitation(date) {
  const day = date.replaceAll('-', '');
  return `BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Worklight//Calendar//EN
METHOD:REQUEST
BEGIN:VEVENT
UID:tasting@worklight.example
DTSTAMP:${day}T000000Z
DTSTART:${day}T050000Z
DTEND:${day}T060000Z
SUMMARY:Coffee tasting at Worklight
LOCATION:Worklight Gangnam\\, 7th floor lounge
END:VEVENT
END:VCALENDAR
`;
}
