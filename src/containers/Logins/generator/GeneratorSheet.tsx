import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { ToggleRow } from '../../../components/ToggleRow';
import {
  CHARACTER_CLASSES,
  generatePassword,
  getPasswordStrength,
  getSelectedClasses,
} from '../../../core/passwords/generatePassword';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useServices } from '../../../hooks/useServices';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { useToast } from '../../../hooks/useToast';
import {
  useVaultDispatch,
  useVaultSelector,
} from '../../../hooks/useVaultStore';
import { t } from '../../../i18n';
import type { GeneratorOptions } from '../../../models/settings';
import { updateSettings } from '../../../reducers/settingsSlice';
import { PasswordCharacters } from '../PasswordCharacters';
import { LengthRow } from './LengthRow';
import { StrengthMeter } from './StrengthMeter';

const TOGGLE_NAMES = [...CHARACTER_CLASSES, 'avoidAmbiguous'] as const;

interface GeneratorSheetProps {
  /** Called after `onClose`. */
  onUse(password: string): void;
  onClose(): void;
}

export function GeneratorSheet({ onUse, onClose }: GeneratorSheetProps) {
  const { crypto } = useServices();
  const dispatch = useVaultDispatch();
  const { showToast, showError } = useToast();
  const isCompact = useIsCompact();
  const closeWith = useSheetAction(onClose);
  const storedOptions = useVaultSelector(state => state.settings.generator);
  // A local copy, so that the options match the password if storing them fails.
  const [options, setOptions] = useState(storedOptions);
  const [password, setPassword] = useState(() =>
    generatePassword(crypto, options),
  );

  function changeOptions(changes: Partial<GeneratorOptions>) {
    const generator = { ...options, ...changes };
    if (getSelectedClasses(generator).length === 0) {
      showToast(t('logins.generator.lastClass'), 'error');
      return;
    }
    setOptions(generator);
    setPassword(generatePassword(crypto, generator));
    dispatch(updateSettings({ generator })).catch(showError);
  }

  const confirmButton = (
    <Button
      label={t('logins.generator.use')}
      onPress={() => closeWith(() => onUse(password))}
    />
  );

  return (
    <Sheet title={t('logins.generator.title')} onClose={onClose}>
      <View className="gap-1 rounded-group bg-surface px-4 pb-3 pt-2">
        <View className="-mr-2.5 flex-row items-center">
          {/* Text would break lines at symbols, and change height on each draw. */}
          <View
            accessible
            aria-label={password}
            className="flex-1 flex-row flex-wrap py-2"
          >
            {[...password].map((character, index) => (
              <PasswordCharacters
                key={index}
                password={character}
                variant={isCompact ? 'mono' : 'monoLarge'}
              />
            ))}
          </View>
          <IconButton
            icon="refresh"
            label={t('logins.generator.regenerate')}
            onPress={() => setPassword(generatePassword(crypto, options))}
          />
        </View>
        <StrengthMeter strength={getPasswordStrength(options)} />
      </View>
      {/* A short window scrolls the options, and keeps the button in view. */}
      {isCompact && confirmButton}
      <Group>
        <LengthRow
          length={options.length}
          onChange={length => changeOptions({ length })}
        />
        {TOGGLE_NAMES.map(name => (
          <ToggleRow
            key={name}
            title={t(`logins.generator.${name}`)}
            isOn={options[name]}
            onChange={isOn => changeOptions({ [name]: isOn })}
          />
        ))}
      </Group>
      {!isCompact && confirmButton}
    </Sheet>
  );
}
