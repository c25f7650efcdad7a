import { useIsFocused, useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatBloodType } from '../../core/documents/medicalText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { t } from '../../i18n';
import type { MedicalCard } from '../../models/documents';
import { THEME_COLORS } from '../../styles/colors';

const BLOOD_TYPE_STYLE = { fontSize: 72, lineHeight: 84 };

/** White on red in both themes, so that it is recognised at a glance. */
function EmergencySurface({ children }: { children: ReactNode }) {
  return (
    <View style={{ backgroundColor: THEME_COLORS.light.danger }}>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

export function EmergencyHeader() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <EmergencySurface>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        className="min-h-14 flex-row items-center pl-6 pr-3"
        style={{ marginTop: top }}
      >
        <Icon name="medical-bag" />
        <Text role="heading" variant="section" className="flex-1 px-2">
          {t('medical.emergency')}
        </Text>
        <IconButton
          icon="pencil-outline"
          label={t('medical.edit')}
          onPress={() => navigation.navigate('MedicalEditor')}
        />
        <IconButton
          icon="close"
          label={t('actions.close')}
          onPress={navigation.goBack}
        />
      </View>
    </EmergencySurface>
  );
}

export function BloodTypeBanner({ card }: { card: MedicalCard }) {
  const { bloodType, organDonor } = card;
  const isNarrow = useIsNarrow();
  return (
    <EmergencySurface>
      <View
        className={clsx(
          'gap-4 px-6 pb-5 pt-1',
          !isNarrow && 'flex-row items-end justify-between',
        )}
      >
        <View accessible className={bloodType ? 'shrink-0' : 'shrink'}>
          <Text variant="secondaryStrong">{t('medical.bloodType')}</Text>
          {bloodType ? (
            <Text
              variant="display"
              aria-label={formatBloodType(bloodType)}
              maxFontSizeMultiplier={1.2}
              style={BLOOD_TYPE_STYLE}
            >
              {bloodType.replace('-', '−')}
            </Text>
          ) : (
            <Text variant="heading">{t('medical.notRecorded')}</Text>
          )}
        </View>
        <View accessible className={clsx('shrink', !isNarrow && 'items-end')}>
          <Text variant="secondaryStrong">{t('medical.organDonor')}</Text>
          <Text
            variant={organDonor === 'unset' ? 'heading' : 'title'}
            className={isNarrow ? 'text-left' : 'text-right'}
          >
            {t(`medical.organDonorOptions.${organDonor}`)}
          </Text>
        </View>
      </View>
    </EmergencySurface>
  );
}
