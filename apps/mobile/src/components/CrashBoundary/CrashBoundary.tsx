import { Component, type ReactNode } from 'react';
import { reportError } from '../../services/crashReports';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

/** Errors in rendering bypass the global handler, and would leave a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <Notice
          icon="alert"
          title="Something went wrong"
          message="Your playlist and downloads are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
