import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';

import { FailureScreen } from './FailureScreen';

/** React logs the error that it passes here. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
