import { DAY_MINUTES } from './durations.js';

const SAMPLE_UPLOADS = [
  {
    ownerUserId: 'sora.lim',
    folderName: 'IT guides',
    sharedWithUserIds: ['mina.seo', 'daniel.cho'],
    daysAgo: 40,
    name: 'If you lose your phone.txt',
    lines: [
      '1. Call IT on 010-0000-1100, at any hour.',
      '2. We reset your password, which signs the phone out.',
      '3. Collect a spare from the second floor.',
    ],
  },
  {
    ownerUserId: 'daniel.cho',
    folderName: 'Price lists',
    sharedWithUserIds: ['mina.seo', 'doyun.kim', 'tom.reyes', 'junho.kang'],
    daysAgo: 9,
    name: 'Wholesale prices.csv',
    mime: 'text/csv',
    lines: [
      'Coffee,KRW per kg,Minimum kg',
      'House espresso,28000,10',
      'Huila washed,34000,5',
      'Guji natural,41000,5',
      'Sugarcane decaf,36000,3',
    ],
  },
  {
    ownerUserId: 'mina.seo',
    folderName: 'Customers',
    sharedWithUserIds: [],
    daysAgo: 20,
    name: '성수동 거래처 방문 메모.txt',
    lines: ['카페 온도: 월 40 kg, 디카페인 샘플 요청', '브릭 로스터스: 그라인더 날 교체 필요'],
  },
  {
    ownerUserId: 'mina.seo',
    folderName: 'Customers',
    sharedWithUserIds: ['daniel.cho', 'yuna.jang'],
    daysAgo: 5,
    name: 'Namsan Grand site survey.txt',
    lines: [
      'Lobby lounge',
      'Water is 140 ppm, so it needs a softener. One 32 A socket behind the bar.',
      '',
      'Rooftop bar',
      'No drain within reach. Offer the two-group machine with a waste tank.',
    ],
  },
];

// Each files the oldest item on the first page of `listPath` that is not secure.
const SAMPLE_SNAPSHOTS = [
  {
    folderName: 'Approved documents',
    sourceModule: 'approval',
    listPath: '/approvals?filter=completed',
  },
  { folderName: 'Reports to keep', sourceModule: 'report', listPath: '/reports?type=daily' },
  { folderName: 'Customers', sourceModule: 'mail', listPath: '/mail?folder=inbox&threads=false' },
];

export async function seedArchive({ members, setMinutesAgo }) {
  for (const upload of SAMPLE_UPLOADS) {
    const { name, mime, lines } = upload;
    const owner = members[upload.ownerUserId];
    await setMinutesAgo(upload.daysAgo * DAY_MINUTES);
    const file = await owner.uploadFile({ name, mime, content: lines.join('\n') });
    const sharedWith = upload.sharedWithUserIds.map((userId) => members[userId].id);
    await fileInFolder(owner, upload.folderName, { fileId: file.id, sharedWith });
  }

  await setMinutesAgo(1);
  for (const owner of [members['mina.seo'], members['daniel.cho']]) {
    for (const { folderName, sourceModule, listPath } of SAMPLE_SNAPSHOTS) {
      const source = (await owner.get(listPath)).items.findLast((item) => !item.secure);
      if (source) await fileInFolder(owner, folderName, { sourceModule, sourceId: source.id });
    }
  }
}

async function fileInFolder(owner, name, item) {
  const folders = (await owner.get('/archive/folders')).items;
  const folder =
    folders.find((candidate) => candidate.name === name) ??
    (await owner.post('/archive/folders', { name }));
  await owner.post('/archive', { ...item, folderId: folder.id });
}
