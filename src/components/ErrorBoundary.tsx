import { Component, type ReactNode } from 'react';

import { t } from '../i18n';
import { Button } from './Button';
import { Footer } from './Footer';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError(): void;
  children: ReactNode;
}

/** Replaces the app with a recovery screen that shows nothing of the error. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <MessageView
          icon="lifebuoy"
          title={t('errors.crashTitle')}
          body={t('errors.crashBody')}
        />
        <Footer>
          <Button
            label={t('errors.crashAction')}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </Footer>
      </Screen>
    );
  }
}
