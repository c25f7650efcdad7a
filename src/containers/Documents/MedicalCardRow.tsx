import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMedicalSummary } from '../../core/documents/medicalText';
import { t } from '../../i18n';
import type { MedicalCard } from '../../models/documents';

export function MedicalCardRow({ card }: { card: MedicalCard | undefined }) {
  const navigation = useNavigation();
  return (
    <View className="pb-3">
      <Group>
        <Row
          title={t('medical.title')}
          subtitle={card ? formatMedicalSummary(card) : t('medical.setUp')}
          numberOfLines={2}
          leading={
            <View className="size-10 items-center justify-center rounded-tile bg-dangerBackground">
              <Icon name="medical-bag" color="danger" />
            </View>
          }
          action={
            card && (
              <Pressable
                role="button"
                aria-label={t('medical.showLabel')}
                onPress={() => navigation.navigate('MedicalCard')}
                className="min-h-touch justify-center pr-2.5 active:opacity-60"
              >
                <View className="rounded-full border border-border px-4 py-1.5">
                  <Text variant="secondaryStrong">{t('medical.show')}</Text>
                </View>
              </Pressable>
            )
          }
          onPress={() => navigation.navigate('MedicalEditor')}
        />
      </Group>
    </View>
  );
}
