import { Component } from 'react';
import { colors } from '../theme/theme';
import Button from './Button';
import MessageView from './MessageView';
import Screen from './Screen';

/** Replaces `children` with an error screen after a render error. Try Again remounts them. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen
        footer={<Button label="Try Again" onPress={() => this.setState({ hasError: false })} />}
      >
        <MessageView
          icon="alert-circle-outline"
          iconColor={colors.warning}
          title="Something went wrong"
          message="This screen couldn't be shown. Everything you saved is safe."
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
