import {Component, type PropsWithChildren} from 'react';

import {RecoveryScreen} from './RecoveryScreen';

export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    if (this.state.hasError) {
      return (
        <RecoveryScreen onReload={() => this.setState({hasError: false})} />
      );
    }
    return this.props.children;
  }
}
