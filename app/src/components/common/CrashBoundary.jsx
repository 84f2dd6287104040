import { Component } from 'react';
import EmptyNotice from './EmptyNotice';

/** Replaces a screen that threw while rendering, which would otherwise close the app. */
class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyNotice
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your drafts are safe."
        action={{ label: 'Back to Home', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}

export default CrashBoundary;
