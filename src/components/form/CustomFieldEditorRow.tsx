import { useField } from 'formik';
import { Pressable, View } from 'react-native';

import { useReveal } from '../../hooks/useReveal';
import { t } from '../../i18n';
import type { CustomField } from '../../models/recordBase';
import { CopyButton, MASK, RevealButton } from '../FieldButtons';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ToggleRow } from '../ToggleRow';
import { FieldMessage } from './FieldFrame';
import { Input } from './Input';
import { NEXT_KEY_PROPS } from './nextKeyProps';

interface CustomFieldEditorRowProps {
  index: number;
  /** The row that was edited last shows its Hidden toggle and Remove button. */
  isActive: boolean;
  onActivate(): void;
  onRemove(): void;
}

export function CustomFieldEditorRow({
  index,
  isActive,
  onActivate,
  onRemove,
}: CustomFieldEditorRowProps) {
  const name = `customFields.${index}`;
  const [{ value: field }, , helpers] = useField<CustomField>(name);
  const [, labelMeta] = useField(`${name}.label`);
  const [, valueMeta] = useField(`${name}.value`);
  const [isRevealed, setIsRevealed] = useReveal();
  const label = field.label || t('customFields.unnamed');
  const error = labelMeta.error ?? valueMeta.error;

  function updateField(changes: Partial<CustomField>) {
    void helpers.setValue({ ...field, ...changes });
  }

  return (
    <View>
      <View className="flex-row items-center pl-4 pr-1.5">
        <View className="flex-1">
          <Input
            {...NEXT_KEY_PROPS}
            aria-label={t('customFields.label')}
            placeholder={t('customFields.label')}
            autoFocus={isActive && !field.label && !field.value}
            variant="secondaryStrong"
            color="textSecondary"
            value={field.label}
            onChangeText={text => updateField({ label: text })}
            onFocus={onActivate}
            style={{ minHeight: 44, paddingTop: 20, paddingBottom: 4 }}
          />
          {field.hidden && field.value && !isRevealed ? (
            <Pressable
              role="button"
              aria-label={t('field.masked', { label })}
              onPress={() => setIsRevealed(true)}
              className="min-h-touch active:opacity-60"
            >
              <Text variant="mono">{MASK}</Text>
            </Pressable>
          ) : (
            <Input
              multiline
              isVerbatim
              isSecret={field.hidden}
              aria-label={t('customFields.value')}
              placeholder={t('customFields.valuePlaceholder')}
              variant={field.hidden ? 'mono' : 'body'}
              value={field.value}
              onChangeText={text => {
                setIsRevealed(true);
                updateField({ value: text });
              }}
              onFocus={onActivate}
              style={{
                minHeight: 44,
                maxHeight: 240,
                paddingTop: 0,
                paddingBottom: 20,
              }}
            />
          )}
        </View>
        {field.hidden && !!field.value && (
          <RevealButton
            label={label}
            isRevealed={isRevealed}
            onChange={setIsRevealed}
          />
        )}
        {!!field.value && <CopyButton label={label} text={field.value} />}
      </View>
      {!!error && (
        <View className="px-3 pb-3">
          <FieldMessage error={error} />
        </View>
      )}
      {isActive && (
        <View className="mx-2 mb-2 flex-row items-center rounded-tile bg-background pr-1">
          <View className="flex-1">
            <ToggleRow
              icon="eye-off-outline"
              title={t('customFields.hidden')}
              isOn={field.hidden}
              onChange={hidden => {
                setIsRevealed(false);
                updateField({ hidden });
              }}
            />
          </View>
          <IconButton
            variant="subtle"
            icon="trash-can-outline"
            label={t('customFields.remove')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}
