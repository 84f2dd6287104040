const DocumentView = ({ file }) => (
  <iframe title={file.name} src={file.uri} style={{ flex: 1, border: 0 }} />
);

export const documentViewer = {
  canView: ({ mime }) => mime === 'application/pdf' && navigator.pdfViewerEnabled,
  DocumentView,
};
