import {
  blockedSenderSchema,
  mailChangeSchema,
  mailListQuerySchema,
  mailRestoreSchema,
  mailSelectionSchema,
} from '@intray/rules/mail/schemas.js';
import { nameInputSchema, newFolderSchema } from '@intray/rules/schemas.js';
import { toSinglePage } from '../../../lib/paging.js';
import { blockSender, listBlockedSenders, unblockSender } from './blockedSenders.js';
import { changeMail } from './changeMail.js';
import { deleteTrashedMail, discardDraft, emptyTrash } from './deleteMail.js';
import { createFolder, deleteFolder, listFolders, renameFolder } from './folders.js';
import { listMail } from './listMail.js';
import { restoreMail } from './moveMail.js';

export const mailboxRoutes = [
  {
    method: 'GET',
    url: '/mail',
    summary: 'List the conversations or the mail of a folder',
    query: mailListQuerySchema,
    handle: ({ context, member, query }) => listMail(context, member, query),
  },
  {
    method: 'PATCH',
    url: '/mail',
    summary: 'Mark mail as read or starred, or move it',
    body: mailChangeSchema,
    handleInTransaction: ({ tx, member, body }) => changeMail(tx, member, body),
  },
  {
    method: 'POST',
    url: '/mail/restore',
    summary: 'Restore mail from Trash, or undo a move',
    body: mailRestoreSchema,
    handleInTransaction: ({ tx, member, body }) => restoreMail(tx, member, body),
  },
  {
    method: 'POST',
    url: '/mail/trash/delete',
    summary: 'Delete mail in Trash permanently',
    body: mailSelectionSchema,
    handleInTransaction: ({ tx, member, body }) => deleteTrashedMail(tx, member, body),
  },
  {
    method: 'POST',
    url: '/mail/trash/empty',
    summary: 'Empty Trash',
    handleInTransaction: ({ tx, member }) => emptyTrash(tx, member),
  },
  {
    method: 'DELETE',
    url: '/mail/:id',
    summary: 'Discard a draft',
    handleInTransaction: ({ tx, member, params }) => discardDraft(tx, member, params.id),
  },
  {
    method: 'GET',
    url: '/mail/folders',
    summary: 'List my folders with their counts',
    handle: async ({ context, member }) => toSinglePage(await listFolders(context, member)),
  },
  {
    method: 'POST',
    url: '/mail/folders',
    summary: 'Create a folder',
    body: newFolderSchema,
    handleInTransaction: ({ tx, member, body }) => createFolder(tx, member, body),
  },
  {
    method: 'PATCH',
    url: '/mail/folders/:id',
    summary: 'Rename a folder',
    body: nameInputSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      renameFolder(tx, member, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/mail/folders/:id',
    summary: 'Delete a folder and keep its mail',
    handleInTransaction: ({ tx, member, params }) => deleteFolder(tx, member, params.id),
  },
  {
    method: 'GET',
    url: '/mail/blocked-senders',
    summary: 'List my blocked senders',
    handle: async ({ context, member }) => toSinglePage(await listBlockedSenders(context, member)),
  },
  {
    method: 'POST',
    url: '/mail/blocked-senders',
    summary: 'Send future outside mail from an address to Junk',
    body: blockedSenderSchema,
    handleInTransaction: ({ tx, member, body }) => blockSender(tx, member, body),
  },
  {
    method: 'DELETE',
    url: '/mail/blocked-senders/:id',
    summary: 'Unblock a sender',
    handleInTransaction: ({ tx, member, params }) => unblockSender(tx, member, params.id),
  },
];
