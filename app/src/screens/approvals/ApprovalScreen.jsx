import { useState } from 'react';
import ApprovalDocument from '../../components/approvals/ApprovalDocument';
import FileInArchiveSheet from '../../components/archive/FileInArchiveSheet';
import IconButton from '../../components/common/IconButton';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import { useCachedData } from '../../hooks/useCachedData';
import { approvalStore } from '../../store/approvalStore';

const ApprovalScreen = ({ route }) => {
  const { id } = route.params;
  const source = useCachedData(approvalStore, { id });
  const [isFiling, setIsFiling] = useState(false);

  const archiveButton = (
    <IconButton
      icon="archive-arrow-down-outline"
      label="File in archive"
      onPress={() => setIsFiling(true)}
    />
  );

  return (
    <Screen title="Approval" actions={source.data ? archiveButton : null}>
      <Loaded source={source}>
        {(approval) => <ApprovalDocument key={id} approval={approval} onRefresh={source.refresh} />}
      </Loaded>
      {isFiling ? (
        <FileInArchiveSheet
          sourceModule="approval"
          sourceId={id}
          onClose={() => setIsFiling(false)}
        />
      ) : null}
    </Screen>
  );
};

export default ApprovalScreen;
