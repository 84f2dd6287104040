import { useEffect, useEffectEvent, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PdfUtil } from 'react-native-pdf-light';
import { ZoomPdfView } from 'react-native-pdf-light/Zoom';
import AppText from '../components/common/AppText';
import FooterBar from '../components/common/FooterBar';
import IconButton from '../components/common/IconButton';

const MAX_ZOOM = 3;

/** Draws the PDF at `uri` one page at a time, as an image, so that no text can be selected. */
const PdfPages = ({ uri, onError }) => {
  // The library removes the scheme, but does not decode the path.
  const source = decodeURIComponent(uri);
  const [pageCount, setPageCount] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    // For a PDF with a password of its own, Android rejects and iOS counts no pages.
    PdfUtil.getPageCount(source).then(
      (count) => (count > 0 ? setPageCount(count) : reportError()),
      () => reportError(),
    );
  }, [source]);

  if (pageCount === 0) return null;
  // On Android, gestures inside a modal need a root view of their own.
  return (
    <GestureHandlerRootView>
      <ZoomPdfView
        key={pageIndex}
        source={source}
        page={pageIndex}
        maximumZoom={MAX_ZOOM}
        onError={onError}
      />
      {pageCount > 1 ? (
        <PageControls pageIndex={pageIndex} pageCount={pageCount} onChange={setPageIndex} />
      ) : null}
    </GestureHandlerRootView>
  );
};

const PageControls = ({ pageIndex, pageCount, onChange }) => (
  <FooterBar>
    <IconButton
      icon="chevron-left"
      label="Previous page"
      disabled={pageIndex === 0}
      onPress={() => onChange(pageIndex - 1)}
    />
    <AppText variant="strong" className="flex-1 text-center">
      Page {pageIndex + 1} of {pageCount}
    </AppText>
    <IconButton
      icon="chevron-right"
      label="Next page"
      disabled={pageIndex === pageCount - 1}
      onPress={() => onChange(pageIndex + 1)}
    />
  </FooterBar>
);

export default PdfPages;
