import { Row } from '../../../components/Row';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../i18n';

interface PasteRowProps {
  title?: string;
  onPaste(text: string): void;
}

/** Reads the clipboard directly, because text inputs rewrite line endings. */
export function PasteRow({
  title = t('logins.paste'),
  onPaste,
}: PasteRowProps) {
  const { clipboard } = useServices();
  const { showToast, showError } = useToast();

  async function pasteText() {
    const text = await clipboard.readText();
    if (text) {
      onPaste(text);
    } else {
      showToast(t('logins.clipboardEmpty'), 'error');
    }
  }

  return (
    <Row
      title={title}
      icon="content-paste"
      color="accentText"
      trailing={null}
      onPress={() => pasteText().catch(showError)}
    />
  );
}
