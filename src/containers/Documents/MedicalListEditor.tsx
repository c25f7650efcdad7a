import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { FieldMessage } from '../../components/form/FieldFrame';
import { Input, type InputProps } from '../../components/form/Input';
import { NEXT_KEY_PROPS } from '../../components/form/nextKeyProps';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { EmergencyContact } from '../../models/documents';
import type { MEDICAL_LISTS } from './medicalForm';

const MAX_ENTRY_COUNT = 100;
const EMPTY_CONTACT: EmergencyContact = { name: '', relation: '', phone: '' };

interface EntryInputProps extends InputProps {
  name: string;
  /** Shown before the input, where an entry has several. */
  caption?: string;
}

function EntryInput({ name, caption, ...props }: EntryInputProps) {
  const [{ value }, { touched, error }, helpers] = useField<string>(name);
  const showsError = touched && !!error;
  return (
    <View className={showsError ? 'pb-3' : 'pb-0'}>
      <View className="flex-row items-center gap-2">
        {!!caption && (
          <Text
            aria-hidden
            variant="secondary"
            color="textSecondary"
            className="min-w-16"
          >
            {caption}
          </Text>
        )}
        <Input
          {...NEXT_KEY_PROPS}
          {...props}
          value={value}
          onChangeText={text => void helpers.setValue(text)}
          onBlur={() => void helpers.setTouched(true)}
          style={{ flex: 1, minHeight: 44 }}
        />
      </View>
      {showsError && <FieldMessage error={error} />}
    </View>
  );
}

interface ListEditorProps<T> {
  name: (typeof MEDICAL_LISTS)[number] | 'contacts';
  title: string;
  emptyEntry: T;
  renderEntry(entry: {
    path: string;
    label: string;
    isNew: boolean;
  }): ReactNode;
}

function ListEditor<T>({
  name,
  title,
  emptyEntry,
  renderEntry,
}: ListEditorProps<T>) {
  const [{ value: entries }, , helpers] = useField<T[]>(name);
  const { showToast } = useToast();
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addEntry() {
    if (entries.length >= MAX_ENTRY_COUNT) {
      showToast(
        t('medical.tooManyEntries', { limit: MAX_ENTRY_COUNT }),
        'error',
      );
      return;
    }
    setAddedIndex(entries.length);
    void helpers.setValue([...entries, emptyEntry]);
  }

  function removeEntry(removedIndex: number) {
    void helpers.setValue(entries.filter((_, index) => index !== removedIndex));
  }

  return (
    <Group title={title}>
      {entries.map((_, index) => {
        const label = `${t(`medical.${name}.entry`)} ${index + 1}`;
        const path = `${name}.${index}`;
        return (
          <View key={index} className="flex-row items-start py-1 pl-4 pr-1.5">
            <View className="flex-1">
              {renderEntry({ path, label, isNew: index === addedIndex })}
            </View>
            <IconButton
              variant="subtle"
              icon="minus-circle-outline"
              label={t('medical.removeEntry', { label })}
              onPress={() => removeEntry(index)}
            />
          </View>
        );
      })}
      <AddRow title={t(`medical.${name}.add`)} onPress={addEntry} />
    </Group>
  );
}

export function TextListEditor({
  name,
}: {
  name: (typeof MEDICAL_LISTS)[number];
}) {
  return (
    <ListEditor
      name={name}
      title={t(`medical.${name}.section`)}
      emptyEntry=""
      renderEntry={({ path, label, isNew }) => (
        <EntryInput
          name={path}
          aria-label={label}
          placeholder={t(`medical.${name}.entry`)}
          // Autocorrect turns one medicine's name into another word.
          autoCorrect={false}
          autoFocus={isNew}
        />
      )}
    />
  );
}

export function ContactsEditor() {
  return (
    <ListEditor
      name="contacts"
      title={t('medical.contacts.section', { count: 2 })}
      emptyEntry={EMPTY_CONTACT}
      renderEntry={({ path, label, isNew }) =>
        (['name', 'relation', 'phone'] as const).map(field => (
          <EntryInput
            key={field}
            name={`${path}.${field}`}
            aria-label={`${label}: ${t(`medical.contacts.${field}`)}`}
            caption={t(`medical.contacts.${field}`)}
            placeholder={t(`medical.contacts.placeholders.${field}`)}
            keyboardType={field === 'phone' ? 'phone-pad' : 'default'}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={isNew && field === 'name'}
          />
        ))
      }
    />
  );
}
