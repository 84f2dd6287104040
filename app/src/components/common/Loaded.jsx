import LoadPlaceholder from './LoadPlaceholder';
import RefreshFailureStrip from './RefreshFailureStrip';

/** Renders `children(data)` once `source`, a result of `useCachedData`, has data. */
const Loaded = ({ source, children }) =>
  source.data === undefined ? (
    <LoadPlaceholder error={source.error} onRetry={source.refresh} />
  ) : (
    <>
      <RefreshFailureStrip source={source} />
      {children(source.data)}
    </>
  );

export default Loaded;
