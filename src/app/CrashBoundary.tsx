import { Component, type PropsWithChildren } from 'react';
import { EmptyLockScreen } from '../guest/EmptyLockScreen';
import { monitoring } from '../platform/monitoring';
import { dropOwnerWork } from '../state/presence';

export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    dropOwnerWork();
    monitoring.report(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <EmptyLockScreen onUnlocked={() => this.setState({ hasCrashed: false })} />;
  }
}
