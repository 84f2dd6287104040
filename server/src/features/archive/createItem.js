import sql from 'sql-template-tag';
import { addReaders } from '../../common/access.js';
import { attachFiles, listAttachments } from '../../common/files/attachments.js';
import { claimRecordId } from '../../common/recordIds.js';
import { indexItem } from '../../common/search/indexing.js';
import { runTransaction } from '../../lib/transactions.js';
import { updateArchiveItem } from './editItems.js';
import { getArchiveItem } from './queries.js';
import { createSnapshot } from './snapshot.js';

/** Files the upload `input.fileId`, or a snapshot of `input.sourceId`. */
export async function createArchiveItem(context, member, input) {
  const { sourceModule = null, sourceId = null } = input;
  const content = sourceId
    ? await createSnapshot(context, member, sourceModule, sourceId)
    : { text: null, fileIds: [input.fileId] };

  return runTransaction(context, async (tx) => {
    const { id, isRepeat } = await claimRecordId(tx, member, 'archiveItem', input.id);
    if (isRepeat) return getArchiveItem(tx, member, id);

    await addReaders(tx, id, [member.id]);
    await attachFiles(tx, member, { itemId: id, fileIds: content.fileIds });
    const [file, ...attachments] = await listAttachments(tx, id);
    const title = input.title || content.title || file.name;
    const createdAt = tx.clock.now();
    await tx.db.execute(sql`
      INSERT INTO archive_items (id, owner_id, source_module, source_id, snapshot_text, file_id,
        title, created_at)
      VALUES (${id}, ${member.id}, ${sourceModule}, ${sourceId}, ${content.text}, ${file.id},
        ${title}, ${createdAt})`);

    const texts = [content.text ?? file.name, ...attachments.map(({ name }) => name)];
    await indexItem(tx, { module: 'archive', itemId: id, title, texts, createdAt });
    return updateArchiveItem(tx, member, id, input);
  });
}
