import { Component } from 'react';

import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="The sessions you saved are still on this phone."
        action={{ title: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
