import { Component, type ReactElement } from 'react';
import { IdleCard } from './IdleCard';

interface AudienceErrorBoundaryProps {
  view: ReactElement;
}

/** Shows the idle card when `view` throws, until the next view. An uncaught error would unmount the display's root. */
export class AudienceErrorBoundary extends Component<AudienceErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidUpdate(previousProps: AudienceErrorBoundaryProps): void {
    if (this.state.hasFailed && previousProps.view !== this.props.view) this.setState({ hasFailed: false });
  }

  render(): ReactElement {
    return this.state.hasFailed ? <IdleCard /> : this.props.view;
  }
}
