import {
  archiveItemChangesSchema,
  archiveQuerySchema,
  newArchiveItemSchema,
} from '@intray/rules/archive/schemas.js';
import { nameInputSchema, newFolderSchema } from '@intray/rules/schemas.js';
import { toSinglePage } from '../../lib/paging.js';
import { createArchiveItem } from './createItem.js';
import { deleteArchiveItem, updateArchiveItem } from './editItems.js';
import { createFolder, deleteFolder, listFolders, renameFolder } from './folders.js';
import { getArchiveItem, listArchiveItems } from './queries.js';

export const archiveRoutes = [
  {
    method: 'GET',
    url: '/archive',
    summary: 'List my items (shared=false), those shared with me (shared=true), or both',
    query: archiveQuerySchema,
    handle: ({ context, member, query }) => listArchiveItems(context, member, query),
  },
  {
    method: 'POST',
    url: '/archive',
    summary: 'File an upload, or a snapshot of an approval document, mail or report',
    body: newArchiveItemSchema,
    handle: ({ context, member, body }) => createArchiveItem(context, member, body),
  },
  {
    method: 'GET',
    url: '/archive/:id',
    summary: 'An archive item with its files and snapshot text',
    handle: ({ context, member, params }) => getArchiveItem(context, member, params.id),
  },
  {
    method: 'PATCH',
    url: '/archive/:id',
    summary: 'Move my item, or set whom it is shared with',
    body: archiveItemChangesSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      updateArchiveItem(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/archive/:id',
    summary: 'Delete my item',
    handleInTransaction: ({ tx, member, params }) => deleteArchiveItem(tx, member, params.id),
  },
  {
    method: 'GET',
    url: '/archive/folders',
    summary: 'List my archive folders by name',
    handle: async ({ context, member }) => toSinglePage(await listFolders(context, member)),
  },
  {
    method: 'POST',
    url: '/archive/folders',
    summary: 'Create an archive folder',
    body: newFolderSchema,
    handle: ({ context, member, body }) => createFolder(context, member, body),
  },
  {
    method: 'PATCH',
    url: '/archive/folders/:id',
    summary: 'Rename my archive folder',
    body: nameInputSchema,
    handle: ({ context, member, params, body }) =>
      renameFolder(context, member, params.id, body.name),
  },
  {
    method: 'DELETE',
    url: '/archive/folders/:id',
    summary: 'Delete my archive folder and keep its items',
    handle: ({ context, member, params }) => deleteFolder(context, member, params.id),
  },
];
