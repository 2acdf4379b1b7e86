import { Component, type ReactNode } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';

interface Props {
  onCrash: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch() {
    this.props.onCrash();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyView
        icon="alert-circle-outline"
        tone="mixed"
        title="Something went wrong"
        detail="What you have saved is still on this phone."
      >
        <ActionButton label="Try again" onPress={() => this.setState({ crashed: false })} />
      </EmptyView>
    );
  }
}
