import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const reset = () => this.setState({ hasError: false });
    return this.state.hasError ? this.props.renderFallback(reset) : this.props.children;
  }
}
