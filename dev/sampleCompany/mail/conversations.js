import { OVERDUE_INVOICES_FILE, PRICE_LIST_FILE, ROAST_PLAN_FILE } from './files.js';

export const PRICE_CONVERSATION = [
  {
    minutesAgo: 11600,
    from: 'daniel.cho',
    to: ['mina.seo', 'doyun.kim', 'tom.reyes', 'junho.kang'],
    cc: ['grace.han'],
    subject: 'Wholesale prices from next month',
    body: 'Team,\n\nGreen coffee is up again, so the house blend rises by 1,500 won a kilo from the 1st. Single origins stay as they are.\n\nPlease tell your ten largest accounts in person before the letter goes out.\n\nDaniel',
    files: [PRICE_LIST_FILE],
  },
  {
    minutesAgo: 11480,
    from: 'mina.seo',
    body: 'Café Ondo signed for a year at the old price. Do we hold it until they renew?',
  },
  {
    minutesAgo: 11390,
    from: 'daniel.cho',
    body: 'Yes. Signed contracts keep their price to the end of the term.',
  },
];

export const CUSTOMER_CONVERSATION = [
  {
    minutesAgo: 8800,
    from: 'mina.seo',
    to: ['yuna.jang'],
    subject: 'Barista training at Café Ondo',
    body: 'Hi Yuna,\n\nOndo has three new baristas, and their shots are running fast. Could you give them a morning when you are next in Seoul?\n\nMina',
  },
  {
    minutesAgo: 8610,
    from: 'yuna.jang',
    body: 'Happy to. I will come before they open and bring scales. Ask them to put 3 kg aside for practice.',
  },
];

export const OTHER_CONVERSATIONS = [
  [
    {
      minutesAgo: 10100,
      from: 'haram.yoon',
      to: ['daniel.cho', 'mina.seo', 'sora.lim', 'marcus.shin', 'grace.han'],
      subject: '거래처 300곳 달성, 감사합니다',
      body: '여러분, 안녕하세요.\n\n이번 주에 300번째 거래처와 계약했습니다. 새벽부터 로스팅하고 현장을 뛰어 주신 덕분입니다.\n\n이달 마지막 금요일 점심은 로스터리에서 함께하겠습니다.\n\n윤하람 드림',
    },
  ],
  [
    {
      minutesAgo: 7300,
      from: 'sora.lim',
      to: ['daniel.cho', 'mina.seo', 'grace.han', 'niamh.odwyer'],
      subject: 'Fake invoices are going around',
      body: 'Two of us got mail that claims a supplier has changed its bank account. It has not.\n\nMail from beyond the company is always marked Outside. Before you pay anything, call the supplier on the number you already have.\n\nSora',
    },
  ],
  [
    {
      minutesAgo: 5700,
      from: 'mina.seo',
      to: ['sodam@cafe-ondo.example'],
      subject: '[한빛커피] 도매 단가표 보내드립니다',
      body: '박소담 대표님, 안녕하세요.\n\n요청하신 단가표를 첨부합니다. 계약 기간 동안 하우스 블렌드는 기존 단가 그대로 공급합니다.\n\n서민아 드림',
      files: [PRICE_LIST_FILE],
    },
  ],
  [
    {
      minutesAgo: 4300,
      from: 'niamh.odwyer',
      to: ['sora.lim'],
      cc: ['daniel.cho'],
      subject: 'Two starters in Busan sales',
      body: 'Sora,\n\nBoth offers are signed, and they start on the 1st. Each needs a phone, an account and a warehouse pass.\n\nNiamh',
    },
    {
      minutesAgo: 4150,
      from: 'sora.lim',
      body: 'Phones are ordered. I will add the accounts once I have the spelling of their names.',
    },
  ],
  [
    {
      minutesAgo: 2900,
      from: 'oliver.bae',
      to: ['mina.seo', 'junho.kang'],
      cc: ['daniel.cho'],
      subject: 'Overdue invoices on your accounts',
      body: 'Two accounts are past their terms. Could you raise it on your next visit? At 45 days we have to hold deliveries.\n\nOliver',
      files: [OVERDUE_INVOICES_FILE],
    },
  ],
  [
    {
      minutesAgo: 1560,
      from: 'mina.seo',
      to: ['lucas.berg'],
      cc: ['daniel.cho'],
      subject: 'Sour shots from lot HB-2291',
      body: 'Lucas,\n\nTwo cafés in Seongsu say this week’s house blend tastes sour, whatever the grind. Both have lot HB-2291. Could you cup the retained sample?\n\nMina',
    },
    {
      minutesAgo: 1420,
      from: 'daniel.cho',
      body: 'Replace their stock today, at our cost. We can find the cause afterwards.',
    },
    {
      minutesAgo: 140,
      from: 'lucas.berg',
      body: 'They are right. That batch was dropped 40 seconds early. It went to five cafés in all, and fresh bags leave on tomorrow’s van.',
    },
  ],
  [
    {
      minutesAgo: 230,
      from: 'marcus.shin',
      to: ['sora.lim'],
      subject: 'Label printer in the packing room',
      body: 'It drops off the network about twice a day, and we end up writing roast dates by hand. Could you have a look this week?\n\nMarcus',
    },
  ],
  [
    {
      minutesAgo: 55,
      from: 'taeyang.oh',
      to: ['mina.seo', 'daniel.cho', 'doyun.kim'],
      subject: '다음 주 로스팅 일정 (수요일 정기 점검)',
      body: '다음 주 수요일은 로스터 정기 점검으로 생산이 없습니다.\n\n목요일 출고분은 월요일 오후 3시까지 주문을 넣어 주세요.\n\n오태양 드림',
      files: [ROAST_PLAN_FILE],
    },
  ],
];
