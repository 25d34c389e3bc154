import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { FailureScreen } from '../FailureScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Catches render errors. Recovery remounts `children`, which start at the Library. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  CrashBoundaryState
> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <FailureScreen
            actionLabel={t('common.backToLibrary')}
            onAction={() => this.setState({ hasCrashed: false })}
          />
        )}
      </Translation>
    );
  }
}
