import { Button, type ButtonProps } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

interface FailureStepProps {
  headerTitle: string;
  title: string;
  message: string;
  action: ButtonProps;
  onLeave(): void;
}

export function FailureStep({
  headerTitle,
  title,
  message,
  action,
  onLeave,
}: FailureStepProps) {
  return (
    <Screen>
      <ScreenHeader title={headerTitle} onLeave={onLeave} />
      <MessageView
        icon="file-alert-outline"
        tone="danger"
        title={title}
        body={message}
      />
      <Footer>
        <Button {...action} />
      </Footer>
    </Screen>
  );
}
