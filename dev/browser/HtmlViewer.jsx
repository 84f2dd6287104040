const HtmlViewer = () => null;

export default HtmlViewer;
