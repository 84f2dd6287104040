import { sendReply, uploadFile } from './api.js';
import { createFileItem, getElement, RULES, runAction, showNotice } from './dom.js';
import { appendReply } from './mailView.js';

const uploadedIdsByFile = new Map();
// One id per content, so that a retry after a lost response sends once and an edit is never dropped.
const replyIdsByContent = new Map();
let files = [];

export function setUpReplyForm() {
  const fileInput = getElement('file-input');
  getElement('attach-files').onclick = () => fileInput.click();
  fileInput.onchange = () => {
    const refusal = findRefusal([...fileInput.files]);
    showNotice(fileInput, refusal);
    if (!refusal) setFiles([...files, ...fileInput.files]);
    fileInput.value = '';
  };
  getElement('reply-form').onsubmit = (event) => {
    event.preventDefault();
    runAction(getElement('send-reply'), submitReply);
  };
  addEventListener('beforeunload', (event) => {
    if (getElement('reply-body').value || files.length > 0) event.preventDefault();
  });
}

function findRefusal(pickedFiles) {
  const oversizeFile = pickedFiles.find((file) => file.size > RULES.MAX_FILE_BYTES);
  if (oversizeFile) return `${oversizeFile.name} is too large. ${RULES.FILE_SIZE_MESSAGE}.`;
  return files.length + pickedFiles.length > RULES.MAX_FILES_PER_ITEM
    ? RULES.FILE_COUNT_MESSAGE
    : '';
}

function setFiles(nextFiles) {
  files = nextFiles;
  const items = files.map((file) =>
    createFileItem({ name: file.name, sizeBytes: file.size }, 'Remove', () =>
      setFiles(files.filter((otherFile) => otherFile !== file)),
    ),
  );
  getElement('reply-files').replaceChildren(...items);
}

async function submitReply() {
  for (const file of files.filter((candidate) => !uploadedIdsByFile.has(candidate))) {
    showNotice(getElement('send-reply'), `Uploading ${file.name}`, true);
    uploadedIdsByFile.set(file, (await uploadFile(file)).id);
  }
  const content = {
    body: getElement('reply-body').value,
    attachmentIds: files.map((file) => uploadedIdsByFile.get(file)),
  };
  const contentKey = JSON.stringify(content);
  if (!replyIdsByContent.has(contentKey)) replyIdsByContent.set(contentKey, crypto.randomUUID());
  appendReply(await sendReply({ ...content, id: replyIdsByContent.get(contentKey) }));

  replyIdsByContent.clear();
  getElement('reply-form').reset();
  setFiles([]);
  return 'Your reply was sent securely.';
}
