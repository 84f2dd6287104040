export const SAMPLE_COMPANY = {
  code: 'hanbit',
  name: 'Hanbit Coffee Supply',
  domain: 'hanbit.example',
  timeZone: 'Asia/Seoul',
  password: 'hanbit-dev-2027',
  admin: { userId: 'sora.lim', name: 'Sora Lim' },
};

export const SAMPLE_LOGINS = [
  { userId: 'mina.seo', description: 'field sales employee' },
  { userId: 'daniel.cho', description: 'head of Sales, twelve people; approver' },
  { userId: 'sora.lim', description: 'administrator' },
];

// Members are [userId, name, title]. The first member of a unit is its head.
export const SAMPLE_UNITS = [
  { name: 'Management', members: [['haram.yoon', '윤하람', 'Chief Executive']] },
  {
    name: 'Finance',
    parentName: 'Management',
    members: [
      ['grace.han', 'Grace Han', 'Finance Director'],
      ['oliver.bae', 'Oliver Bae', 'Accountant'],
    ],
  },
  {
    name: 'People and IT',
    parentName: 'Management',
    members: [['niamh.odwyer', "Niamh O'Dwyer", 'Head of People']],
  },
  { name: 'Sales', members: [['daniel.cho', 'Daniel Cho', 'Head of Sales']] },
  {
    name: 'Seoul',
    parentName: 'Sales',
    hasHead: false,
    members: [
      ['mina.seo', 'Mina Seo', 'Account Manager'],
      ['doyun.kim', '김도윤', 'Senior Account Manager'],
      ['tom.reyes', 'Tom Reyes', 'Account Manager'],
      ['jiwoo.park', 'Jiwoo Park', 'Field Sales'],
      ['ana.brito', 'Ana Brito', 'Key Accounts'],
      ['seojin.namgung', '남궁서진', 'Field Sales'],
      ['alexandra.mw', 'Alexandra Montgomery-Whitfield', 'Hotel and Airline Partnerships'],
    ],
  },
  {
    name: 'Busan',
    parentName: 'Sales',
    hasHead: false,
    members: [
      ['junho.kang', 'Junho Kang', 'Account Manager'],
      ['saebom.lee', '이새봄', 'Field Sales'],
      ['hanh.nguyen', 'Hạnh Nguyễn', 'Export Sales'],
      ['eric.moon', 'Eric Moon', 'Field Sales'],
      ['yuna.jang', 'Yuna Jang', 'Barista Trainer'],
    ],
  },
  {
    name: 'Operations',
    members: [
      ['marcus.shin', 'Marcus Shin', 'Head of Operations'],
      ['priya.nair', 'Priya Nair', 'Green Coffee Buyer'],
    ],
  },
  {
    name: 'Roastery',
    parentName: 'Operations',
    members: [
      ['taeyang.oh', '오태양', 'Head Roaster'],
      ['lucas.berg', 'Lucas Berg', 'Quality Control'],
    ],
  },
];

export const SAMPLE_SECURE_MAIL_PASSWORD = 'arabica-42';
export const SAMPLE_NOTE_PIN = '482913';
