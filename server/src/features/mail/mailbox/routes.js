import {
  blockedSenderSchema,
  mailChangeSchema,
  mailFolderSchema,
  mailListQuerySchema,
  mailRestoreSchema,
  mailSelectionSchema,
} from '@intray/rules/mail/schemas.js';
import { nameInputSchema } from '@intray/rules/schemas.js';
import {
  createActionHandler,
  createItemActionHandler,
  createListHandler,
} from '../routeHandlers.js';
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
    handle: createActionHandler(changeMail),
  },
  {
    method: 'POST',
    url: '/mail/restore',
    summary: 'Restore mail from Trash, or undo a move',
    body: mailRestoreSchema,
    handle: createActionHandler(restoreMail),
  },
  {
    method: 'POST',
    url: '/mail/trash/delete',
    summary: 'Delete mail in Trash for good',
    body: mailSelectionSchema,
    handle: createActionHandler(deleteTrashedMail),
  },
  {
    method: 'POST',
    url: '/mail/trash/empty',
    summary: 'Empty Trash',
    handle: createActionHandler(emptyTrash),
  },
  {
    method: 'DELETE',
    url: '/mail/:id',
    summary: 'Discard a draft',
    handle: createItemActionHandler(discardDraft),
  },
  {
    method: 'GET',
    url: '/mail/folders',
    summary: 'List my folders with their counts',
    handle: createListHandler(listFolders),
  },
  {
    method: 'POST',
    url: '/mail/folders',
    summary: 'Create a folder',
    body: mailFolderSchema,
    handle: createActionHandler(createFolder),
  },
  {
    method: 'PATCH',
    url: '/mail/folders/:id',
    summary: 'Rename a folder',
    body: nameInputSchema,
    handle: createItemActionHandler(renameFolder),
  },
  {
    method: 'DELETE',
    url: '/mail/folders/:id',
    summary: 'Delete a folder and keep its mail',
    handle: createItemActionHandler(deleteFolder),
  },
  {
    method: 'GET',
    url: '/mail/blocked-senders',
    summary: 'List my blocked senders',
    handle: createListHandler(listBlockedSenders),
  },
  {
    method: 'POST',
    url: '/mail/blocked-senders',
    summary: 'Send future outside mail from an address to Junk',
    body: blockedSenderSchema,
    handle: createActionHandler(blockSender),
  },
  {
    method: 'DELETE',
    url: '/mail/blocked-senders/:id',
    summary: 'Unblock a sender',
    handle: createItemActionHandler(unblockSender),
  },
];
