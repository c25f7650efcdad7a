import type { ButtonProps } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { t } from '../../i18n';

interface PreviewFailureProps {
  body: string;
  action?: ButtonProps;
}

export function PreviewFailure(props: PreviewFailureProps) {
  return (
    <MessageView
      icon="file-alert-outline"
      tone="danger"
      title={t('files.preview.failedTitle')}
      {...props}
    />
  );
}
