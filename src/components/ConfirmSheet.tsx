import { useSheetAction } from '../hooks/useSheetAction';
import { t } from '../i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a destructive action. `title` and `body` name what goes. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel = t('actions.cancel'),
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const closeWith = useSheetAction(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary" className="pb-2">
        {body}
      </Text>
      <Button
        label={confirmLabel}
        variant="danger"
        onPress={() => closeWith(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
