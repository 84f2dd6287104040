import sql from 'sql-template-tag';

export const healthFeature = {
  routes: [
    {
      method: 'GET',
      url: '/health',
      summary: 'Check that the server and its database answer',
      access: 'public',
      handle: ({ context }) => context.db.queryRow(sql`SELECT 'ok' AS status`),
    },
  ],
};
