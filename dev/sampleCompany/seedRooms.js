import { DAY_MINUTES, HOUR_MINUTES } from './durations.js';

const CUPPING_SCORES_FILE = {
  name: 'Spring blend cupping scores.csv',
  mime: 'text/csv',
  content: 'Sample,Acidity,Body,Total\nA (Guji 40%),8.25,7.5,85.5\nB (Guji 55%),8.5,7.75,87\n',
};

// The first member creates the room. Messages are [minutes ago, sender, text or other content].
// Whoever writes has read everything before their message.
const SAMPLE_ROOMS = [
  {
    name: 'Lunch club 점심',
    userIds: ['jiwoo.park', 'mina.seo', 'oliver.bae', 'sora.lim', 'seojin.namgung'],
    messages: [
      [4 * DAY_MINUTES + 30, 'jiwoo.park', '오늘 점심 칼국수 어때요? 새로 생긴 집이요.'],
      [4 * DAY_MINUTES + 27, 'oliver.bae', { emoticonId: 'lunch' }],
      [4 * DAY_MINUTES + 25, 'sora.lim', 'Count me in. Lobby in twenty minutes?'],
      [4 * DAY_MINUTES + 21, 'mina.seo', '좋아요! I will meet you there.'],
    ],
  },
  {
    name: 'Heads of department',
    userIds: ['haram.yoon', 'daniel.cho', 'grace.han', 'marcus.shin', 'niamh.odwyer'],
    messages: [
      [
        2 * DAY_MINUTES + 50,
        'grace.han',
        'Green coffee is up 9% on last quarter. We should look at the price list before renewals go out.',
      ],
      [
        2 * DAY_MINUTES + 42,
        'daniel.cho',
        'Cafés can take 4%. The hotel contracts are fixed until they renew.',
      ],
      [
        5 * HOUR_MINUTES,
        'haram.yoon',
        '@Daniel Cho 다음 회의 때 거래처별 영향 정리해서 공유 부탁드립니다.',
      ],
    ],
  },
  {
    name: 'Spring blend launch',
    userIds: ['daniel.cho', 'mina.seo', 'taeyang.oh', 'lucas.berg', 'priya.nair', 'yuna.jang'],
    messages: [
      [
        3 * DAY_MINUTES,
        'priya.nair',
        'The Guji lot cleared customs. 42 bags reach the roastery tomorrow.',
      ],
      [DAY_MINUTES + 95, 'taeyang.oh', '샘플 두 가지 로스팅 끝났습니다. B가 단맛이 더 좋아요.'],
      [DAY_MINUTES + 40, 'lucas.berg', 'The cupping agrees. B wins by a point and a half.'],
      [DAY_MINUTES + 40, 'lucas.berg', { file: CUPPING_SCORES_FILE }],
      [DAY_MINUTES + 32, 'daniel.cho', 'B it is. How soon can we have sample bags?'],
      [DAY_MINUTES + 25, 'taeyang.oh', 'Sixty 200 g bags in three days.'],
      [DAY_MINUTES + 22, 'mina.seo', { emoticonId: 'party' }],
    ],
  },
  {
    name: 'Mina and Daniel',
    userIds: ['mina.seo', 'daniel.cho'],
    messages: [
      [
        3 * HOUR_MINUTES + 12,
        'mina.seo',
        'Café Ondo wants 8% off if they sign for two years. Can I agree?',
      ],
      [
        3 * HOUR_MINUTES + 5,
        'daniel.cho',
        'Offer 6% and free barista training. Go to 7 if they take the grinder lease too.',
      ],
      [3 * HOUR_MINUTES, 'mina.seo', '네, 알겠습니다. I will put the result in my daily report.'],
    ],
  },
  {
    name: 'Seoul sales',
    userIds: [
      'daniel.cho',
      'mina.seo',
      'doyun.kim',
      'tom.reyes',
      'jiwoo.park',
      'ana.brito',
      'seojin.namgung',
      'alexandra.mw',
    ],
    messages: [
      [
        DAY_MINUTES + 130,
        'alexandra.mw',
        'The airport lounge has signed. 120 kg a month, starting on the first.',
      ],
      [DAY_MINUTES + 128, 'tom.reyes', { emoticonId: 'clap' }],
      [DAY_MINUTES + 120, 'daniel.cho', 'Excellent work. That puts us at 92% of the quarter.'],
      [
        75,
        'jiwoo.park',
        'Is anyone near Seongsu? A customer is out of decaf and I am stuck in Mapo.',
      ],
      [71, 'mina.seo', 'I have 4 kg in the car.'],
      [71, 'mina.seo', 'Send me the address and I will drop it off after this visit.'],
      [69, 'jiwoo.park', { emoticonId: 'thanks' }],
      [24, 'daniel.cho', '@Mina Seo while you are there, ask how the new grinder is doing.'],
      [9, 'doyun.kim', '강변북로 많이 막힙니다. 성수 가시는 분은 참고하세요.'],
    ],
  },
];

export async function seedRooms({ members, setMinutesAgo }) {
  for (const { name, userIds, messages } of SAMPLE_ROOMS) {
    const roomMembers = userIds.map((userId) => members[userId]);
    await setMinutesAgo(30 * DAY_MINUTES);
    const room = await roomMembers[0].post('/rooms', {
      name,
      memberIds: roomMembers.map(({ id }) => id),
    });
    for (const member of roomMembers) await member.post(`/rooms/${room.id}/read`);

    for (const [minutesAgo, userId, content] of messages) {
      const sender = members[userId];
      await setMinutesAgo(minutesAgo);
      await sender.post(`/rooms/${room.id}/read`);
      await sender.post(`/rooms/${room.id}/messages`, await createMessageBody(sender, content));
    }
  }
}

async function createMessageBody(sender, content) {
  if (typeof content === 'string') return { text: content };
  return content.file ? { attachmentId: (await sender.uploadFile(content.file)).id } : content;
}
