import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { markReportRead } from '../../../store/reports/reportReceiptStore';
import { commentOnReport } from '../../../store/reports/reportStore';
import CommentComposer from '../../comments/CommentComposer';
import CommentList from '../../comments/CommentList';
import Card from '../../common/Card';
import ChipRow from '../../common/ChipRow';
import ScrollBody from '../../common/ScrollBody';
import AttachmentList from '../../files/AttachmentList';
import ReportContent from '../ReportContent';
import OutsideCopies from './OutsideCopies';
import ReaderList from './ReaderList';
import ReportHeading from './ReportHeading';
import ReportPhotos from './ReportPhotos';
import ReportResponse from './ReportResponse';
import RevisionList from './RevisionList';

const ReportTabs = ({ report, commentId, onRefresh }) => {
  const { id, version, readers, revisions, comments } = report;
  const [tab, setTab] = useState('report');
  const scrollRef = useRef(null);
  // The comment to scroll to, once it has been laid out.
  const targetCommentIdRef = useRef(commentId);

  useFocusEffect(useCallback(() => markReportRead({ id, version }), [id, version]));

  function scrollToTargetComment() {
    if (!comments.some((comment) => comment.id === targetCommentIdRef.current)) return;
    targetCommentIdRef.current = null;
    scrollRef.current.scrollToEnd();
  }

  function sendComment(comment) {
    setTab('report');
    targetCommentIdRef.current = comment.id;
    return commentOnReport(id, comment);
  }

  const tabOptions = [
    { value: 'report', label: 'Report', icon: 'text-box-outline' },
    { value: 'readers', label: `Readers ${readers.length}`, icon: 'account-multiple-outline' },
    revisions.length > 0 && { value: 'history', label: 'History', icon: 'history' },
  ].filter(Boolean);

  return (
    <>
      <ScrollBody ref={scrollRef} onRefresh={onRefresh} onContentSizeChange={scrollToTargetComment}>
        <ReportHeading report={report} />
        <View className="-mx-4 -my-1">
          <ChipRow label="Section" options={tabOptions} value={tab} onChange={setTab} />
        </View>
        {tab === 'report' ? (
          <>
            <Card>
              <ReportContent report={report} />
              <ReportPhotos files={report.attachments} />
            </Card>
            <ReportResponse report={report} />
            <AttachmentList files={report.attachments} />
            <OutsideCopies report={report} />
            <CommentList comments={comments} />
          </>
        ) : null}
        {tab === 'readers' ? <ReaderList report={report} /> : null}
        {tab === 'history' ? <RevisionList report={report} /> : null}
      </ScrollBody>
      {report.withdrawnAt ? null : (
        <CommentComposer
          scopeId={id}
          readerIds={[report.authorId, ...report.internalRecipientIds]}
          onSubmit={sendComment}
        />
      )}
    </>
  );
};

export default ReportTabs;
