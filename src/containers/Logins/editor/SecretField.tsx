import { useField } from 'formik';
import { Pressable, View } from 'react-native';

import { MASK, RevealButton } from '../../../components/FieldButtons';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { Group } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { useReveal } from '../../../hooks/useReveal';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../i18n';
import { PasteRow } from './PasteRow';

/** A multi-line input cannot be masked, so a mask takes its position. */
export function SecretField() {
  const [{ value }, { touched, error }, helpers] = useField<string>('secret');
  const [isRevealed, setIsRevealed] = useReveal();
  const { showToast } = useToast();
  const label = t('logins.api.secret');
  const frameProps = {
    label,
    error: touched ? error : undefined,
    hint: t('logins.api.secretHint'),
  };
  const revealButton = value !== '' && (
    <RevealButton
      label={label}
      isRevealed={isRevealed}
      onChange={setIsRevealed}
    />
  );

  return (
    <View className="gap-3">
      {value !== '' && !isRevealed ? (
        <FieldFrame {...frameProps}>
          <Pressable
            role="button"
            aria-label={t('field.masked', { label })}
            onPress={() => setIsRevealed(true)}
            className="flex-1 px-4 py-3 active:opacity-60"
          >
            <Text variant="mono">{MASK}</Text>
          </Pressable>
          <View className="px-0.5">{revealButton}</View>
        </FieldFrame>
      ) : (
        <TextField
          {...frameProps}
          multiline
          isSecret
          variant="monoSmall"
          value={value}
          onChangeText={text => {
            setIsRevealed(true);
            void helpers.setValue(text);
          }}
          onBlur={() => void helpers.setTouched(true)}
          trailing={revealButton}
        />
      )}
      <Group>
        <PasteRow
          title={value === '' ? undefined : t('logins.api.replace')}
          onPaste={text => {
            void helpers.setValue(text);
            // The mask looks the same before and after.
            showToast(t('logins.api.pasted', { count: text.length }));
          }}
        />
      </Group>
    </View>
  );
}
