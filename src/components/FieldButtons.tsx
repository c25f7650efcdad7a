import { useCopy } from '../hooks/useCopy';
import { t } from '../i18n';
import { IconButton } from './IconButton';

/** The same for every value, so that it says nothing about the length. */
export const MASK = '••••••••••';

interface RevealButtonProps {
  label: string;
  isRevealed: boolean;
  onChange(isRevealed: boolean): void;
}

export function RevealButton({
  label,
  isRevealed,
  onChange,
}: RevealButtonProps) {
  return (
    <IconButton
      variant="subtle"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'field.hide' : 'field.show', { label })}
      onPress={() => onChange(!isRevealed)}
    />
  );
}

export function CopyButton({ label, text }: { label: string; text: string }) {
  const copy = useCopy();
  return (
    <IconButton
      variant="subtle"
      icon="content-copy"
      label={t('field.copy', { label })}
      onPress={() => copy(text)}
    />
  );
}
