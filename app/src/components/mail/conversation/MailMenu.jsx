import { isReleased } from '@intray/rules/mail/states.js';
import { useState } from 'react';
import { filesApi } from '../../../api/files';
import { canBlockSender, useBlockSender } from '../../../hooks/mail/useBlockSender';
import { useAction } from '../../../hooks/useAction';
import { getDevice } from '../../../services/device';
import { openScreen } from '../../../services/navigation';
import { showToast } from '../../../services/toasts';
import { useCurrentMember } from '../../../store/sessionStore';
import FileInArchiveSheet from '../../archive/FileInArchiveSheet';
import MenuButton from '../../common/MenuButton';
import { listReplyActions } from './replyActions';

const MailMenu = ({ mail, senderLabel, onAction }) => {
  const member = useCurrentMember();
  const [isFiling, setIsFiling] = useState(false);
  const confirmBlock = useBlockSender(mail, onAction);
  const [downloadOriginal, isDownloading] = useAction(async () => {
    const localFile = await filesApi.downloadFile(mail.original);
    if (await getDevice().downloads.saveFile(localFile)) showToast('Downloaded');
  });
  if (!isReleased(mail)) return null;

  const isFromColleague = !mail.external && mail.senderId !== member.id;
  const actions = [
    ...listReplyActions(mail, member),
    !mail.secure && {
      label: 'File in archive',
      icon: 'archive-outline',
      tone: 'brand',
      onPress: () => setIsFiling(true),
    },
    isFromColleague && {
      label: 'View profile',
      icon: 'account-outline',
      tone: 'brand',
      onPress: () => openScreen('Member', { id: mail.senderId }),
    },
    mail.original && {
      label: 'Download original',
      icon: 'download',
      tone: 'brand',
      onPress: downloadOriginal,
    },
    canBlockSender(mail) && {
      label: 'Block sender',
      icon: 'account-cancel-outline',
      tone: 'danger',
      onPress: confirmBlock,
    },
  ];

  return (
    <>
      <MenuButton
        variant="plain"
        label="More for this mail"
        title={senderLabel}
        isLoading={isDownloading}
        actions={actions}
      />
      {isFiling ? (
        <FileInArchiveSheet
          sourceModule="mail"
          sourceId={mail.id}
          onClose={() => setIsFiling(false)}
        />
      ) : null}
    </>
  );
};

export default MailMenu;
