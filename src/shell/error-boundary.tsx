import { Component, type ReactNode } from 'react';
import { CrashScreen } from '@/features/data/crash-screen';

type State = { crashed: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    return this.state.crashed ? <CrashScreen /> : this.props.children;
  }
}
