import { useRef } from 'react';
import { Pressable, View, type TextInput } from 'react-native';

import { Input } from '../../components/form/Input';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_QUERY_LENGTH } from '../../core/search/parseQuery';
import { t } from '../../i18n';

interface SearchBarProps {
  query: string;
  onChange(query: string): void;
  onCancel(): void;
}

export function SearchBar({ query, onChange, onCancel }: SearchBarProps) {
  const inputRef = useRef<TextInput>(null);

  return (
    <View className="flex-row items-center py-2 pl-4">
      <View className="min-h-touch flex-1 flex-row items-center rounded-full bg-fill pl-3.5">
        <Icon name="magnify" />
        <Input
          ref={inputRef}
          aria-label={t('home.search')}
          placeholder={t('home.search')}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          // Not isVerbatim: Android's password keyboard has Latin letters only.
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="search"
          className="ml-2 flex-1 self-stretch"
        />
        {query !== '' && (
          <IconButton
            variant="subtle"
            icon="close-circle"
            label={t('search.clear')}
            onPress={() => {
              onChange('');
              inputRef.current?.focus();
            }}
          />
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('actions.cancel')}
        onPress={onCancel}
        className="min-h-touch justify-center pl-3 pr-4 active:opacity-60"
      >
        <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {t('actions.cancel')}
        </Text>
      </Pressable>
    </View>
  );
}
