import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { openScreen } from '../../../services/navigation';
import { printReport, shareReportPdf } from '../../../services/reportPrinting';
import { useReportDrafts } from '../../../store/reports/reportDraftStore';
import { setReportNeedsAnswer, withdrawReport } from '../../../store/reports/reportStore';
import { useCurrentMember } from '../../../store/sessionStore';
import FileInArchiveSheet from '../../archive/FileInArchiveSheet';
import MenuButton from '../../common/MenuButton';

const ReportMenus = ({ report }) => {
  const isAuthor = useCurrentMember().id === report.authorId;
  return (
    <>
      <ExportMenu report={report} />
      {isAuthor && !report.withdrawnAt ? <AuthorMenu report={report} /> : null}
    </>
  );
};

const ExportMenu = ({ report }) => {
  const [isArchiving, setIsArchiving] = useState(false);
  const [runExport, isExporting] = useAction((exportReport) => exportReport(report));
  const actions = [
    {
      label: 'Share as PDF',
      icon: 'file-pdf-box',
      tone: 'danger',
      onPress: () => runExport(shareReportPdf),
    },
    { label: 'Print', icon: 'printer-outline', onPress: () => runExport(printReport) },
    {
      label: 'File in archive',
      icon: 'archive-outline',
      tone: 'secondary',
      onPress: () => setIsArchiving(true),
    },
  ];
  return (
    <>
      <MenuButton
        label="Print or share"
        icon="share-variant"
        isLoading={isExporting}
        actions={actions}
      />
      {isArchiving ? (
        <FileInArchiveSheet
          sourceModule="report"
          sourceId={report.id}
          onClose={() => setIsArchiving(false)}
        />
      ) : null}
    </>
  );
};

const AuthorMenu = ({ report: { id, needsAnswer, externalEmails } }) => {
  const editDraft = useReportDrafts().find(({ values }) => values.reportId === id);
  const [toggleNeedsAnswer] = useAction(() => setReportNeedsAnswer(id, !needsAnswer));
  const outsideNote = ' An outside copy is cancelled, unless it has already left.';
  const confirmation = {
    title: 'Withdraw this report?',
    message: `Its readers can no longer open it. You keep the text.${externalEmails.length > 0 ? outsideNote : ''}`,
    confirmLabel: 'Withdraw',
    icon: 'undo',
  };
  const [confirmWithdrawal] = useConfirmedAction(confirmation, () => withdrawReport(id));

  const editParams = editDraft ? { id: editDraft.id } : { editedReportId: id };
  const actions = [
    {
      label: 'Edit',
      subtitle: 'Readers are told, and this version is kept',
      icon: 'pencil-outline',
      onPress: () => openScreen('ReportCompose', editParams),
    },
    {
      label: needsAnswer ? 'I no longer need an answer' : 'I need an answer',
      icon: 'comment-question-outline',
      onPress: toggleNeedsAnswer,
    },
    {
      label: 'Start a new report from this one',
      icon: 'content-copy',
      onPress: () => openScreen('ReportCompose', { copiedReportId: id }),
    },
    { label: 'Withdraw', icon: 'undo', tone: 'danger', onPress: confirmWithdrawal },
  ];
  return <MenuButton label="Report options" actions={actions} />;
};

export default ReportMenus;
