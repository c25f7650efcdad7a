import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCopy } from '../../hooks/useCopy';
import { useReveal } from '../../hooks/useReveal';
import { t } from '../../i18n';
import { CopyButton, MASK, RevealButton } from '../FieldButtons';
import { Text } from '../Text';

interface FieldRowProps {
  label: string;
  /** The exact text that is copied. */
  value: string;
  /** Shown in place of `value`: a grouped number, or nested Text elements. */
  display?: ReactNode;
  isMono?: boolean;
  isSecret?: boolean;
  /** Replaces the dots, for example to keep a number's last four digits. */
  mask?: string;
}

/** A labelled value in a Group. A tap reveals it if masked, or else copies it. */
export function FieldRow({
  label,
  value,
  display = value,
  isSecret = false,
  isMono = isSecret,
  mask = MASK,
}: FieldRowProps) {
  const copy = useCopy();
  const [isRevealed, setIsRevealed] = useReveal();
  const isMasked = isSecret && !isRevealed;
  const spokenValue = typeof display === 'string' ? display : value;

  return (
    <View className="flex-row items-start pr-1.5">
      <Pressable
        role="button"
        aria-label={
          isMasked ? t('field.masked', { label }) : `${label}, ${spokenValue}`
        }
        onPress={() => (isMasked ? setIsRevealed(true) : copy(value))}
        className="flex-1 py-2.5 pl-4 pr-1 active:opacity-60"
      >
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant={isMono ? 'mono' : 'body'}>
          {isMasked ? mask : display}
        </Text>
      </Pressable>
      <View className="flex-row pt-2">
        {isSecret && (
          <RevealButton
            label={label}
            isRevealed={isRevealed}
            onChange={setIsRevealed}
          />
        )}
        <CopyButton label={label} text={value} />
      </View>
    </View>
  );
}
