const GROUPS = [
  {
    owner: 'mina.seo',
    name: 'Hotel accounts',
    userIds: ['alexandra.mw', 'ana.brito', 'yuna.jang'],
  },
  {
    owner: 'mina.seo',
    name: 'Friday cupping',
    userIds: ['taeyang.oh', 'lucas.berg', 'priya.nair', 'tom.reyes'],
  },
  {
    owner: 'daniel.cho',
    name: 'Department heads',
    userIds: ['grace.han', 'marcus.shin', 'niamh.odwyer'],
  },
  { owner: 'sora.lim', name: 'Onboarding', userIds: ['niamh.odwyer', 'oliver.bae'] },
];

export async function seedMyGroups({ members }) {
  for (const { owner, name, userIds } of GROUPS) {
    const memberIds = userIds.map((userId) => members[userId].id);
    await members[owner].post('/org/groups', { name, memberIds });
  }
}
