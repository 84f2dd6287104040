const DocumentView = ({ uri, name }) => (
  <iframe title={name} src={uri} style={{ flex: 1, border: 0 }} />
);

export const documentViewer = {
  canView: ({ mime }) => mime === 'application/pdf' && navigator.pdfViewerEnabled,
  DocumentView,
};
