import { Component } from 'react';

import { RecoveryScreen } from '../screens/account/RecoveryScreen';

/** Reports a rendering error to `onError`, and offers to mount its children again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
