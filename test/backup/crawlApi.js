import { createHash } from 'node:crypto';

// The paths to open for each item of a list. `:id` stands for the item's id.
const ITEM_PATHS_BY_LIST_PATH = {
  '/mail?threads=false&folder=inbox': ['/mail/:id'],
  '/mail?threads=false&folder=sent': ['/mail/:id'],
  '/mail?folder=drafts': ['/mail/:id'],
  '/mail?folder=scheduled': ['/mail/:id'],
  '/reports': ['/reports/:id'],
  '/approvals': ['/approvals/:id'],
  '/notes': ['/notes/:id'],
  '/rooms': ['/rooms/:id/messages'],
  '/projects': ['/projects/:id', '/projects/:id/activity'],
  '/archive': ['/archive/:id'],
  '/notifications': [],
  '/search?q=the': [],
};

export const LIST_PATHS = Object.keys(ITEM_PATHS_BY_LIST_PATH);

/** Returns, by path, the lists of `member`, their items, and the SHA-256 of those items' files. */
export async function crawlApi(member) {
  const responses = { '/org': await member.get('/org') };
  for (const [listPath, itemPaths] of Object.entries(ITEM_PATHS_BY_LIST_PATH)) {
    responses[listPath] = await member.get(listPath);
    const paths = responses[listPath].items.flatMap(({ id }) =>
      itemPaths.map((path) => path.replace(':id', id)),
    );
    for (const path of paths) responses[path] = await member.get(path);
  }
  for (const path of new Set(listFilePaths(responses))) {
    responses[path] = createHash('sha256')
      .update(await member.get(path))
      .digest('hex');
  }
  return responses;
}

function listFilePaths(value) {
  if (value === null || typeof value !== 'object') return [];
  return 'sizeBytes' in value
    ? [`/files/${value.id}`]
    : Object.values(value).flatMap(listFilePaths);
}
