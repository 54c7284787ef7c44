import { Component, type ReactNode } from "react";
import { SheetHost } from "../../../components";
import { CrashScreen } from "./CrashScreen";

interface CrashBoundaryState {
  error: Error | null;
}

export class CrashBoundary extends Component<
  { onError: (error: Error) => void; children: ReactNode },
  CrashBoundaryState
> {
  override state: CrashBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): CrashBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    // The app's own SheetHost is among the children, so that a crash in a sheet is caught too.
    return (
      <SheetHost>
        <CrashScreen error={error} onRetry={() => this.setState({ error: null })} />
      </SheetHost>
    );
  }
}
