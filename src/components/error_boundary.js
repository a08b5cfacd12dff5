import {Component} from 'react';

/** Shows `Fallback` after a render error, until a retry or a new `resetKey`. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  static getDerivedStateFromProps({resetKey}, state) {
    return resetKey === state.resetKey ? null : {hasError: false, resetKey};
  }

  retryRender = () => this.setState({hasError: false});

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={this.retryRender} />
    ) : (
      children
    );
  }
}
