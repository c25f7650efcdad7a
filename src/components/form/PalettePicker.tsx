import clsx from 'clsx';
import { useField } from 'formik';
import { Pressable, ScrollView, View } from 'react-native';

import { t } from '../../i18n';
import { PALETTES } from '../../styles/palettes';
import { PaletteSurface } from '../PaletteSurface';

interface PalettePickerProps {
  value: number;
  onChange(palette: number): void;
}

/** Ten 44-point targets are wider than a phone, so the row scrolls. */
export function PalettePicker({ value, onChange }: PalettePickerProps) {
  return (
    <View role="radiogroup" aria-label={t('editor.colour')} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3"
      >
        {PALETTES.map(({ name }, palette) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`palettes.${name}`)}
            aria-checked={palette === value}
            onPress={() => onChange(palette)}
            className="size-touch items-center justify-center active:opacity-60"
          >
            <View
              className={clsx(
                'rounded-full border-2 p-0.5',
                palette === value ? 'border-text' : 'border-transparent',
              )}
            >
              <PaletteSurface
                palette={palette}
                className="size-8 rounded-full"
              />
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

export function FormPalettePicker() {
  const [{ value }, , helpers] = useField<number>('palette');
  return (
    <PalettePicker
      value={value}
      onChange={palette => void helpers.setValue(palette)}
    />
  );
}
