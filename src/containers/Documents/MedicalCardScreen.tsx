import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { MissingRecordScreen } from '../../components/record/DetailScreen';
import { Text, type TextProps } from '../../components/Text';
import { joinDetails, toTelephoneUrl } from '../../core/documents/medicalText';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { MEDICAL_CARD_ID, type EmergencyContact } from '../../models/documents';
import { selectRecord } from '../../reducers/recordSelectors';
import { BloodTypeBanner, EmergencyHeader } from './EmergencyHeader';
import { MEDICAL_LISTS } from './medicalForm';

const LARGE_TYPE_STYLE = { fontSize: 26, lineHeight: 34 };

function LargeText(props: TextProps) {
  return <Text variant="heading" style={LARGE_TYPE_STYLE} {...props} />;
}

/** An empty section says "Not recorded": "None" would be a medical claim. */
function Section({ title, entries }: { title: string; entries: ReactNode[] }) {
  return (
    <View className="mx-6 -mt-px gap-1 border-t border-border py-4">
      <Text role="heading" variant="section" color="textSecondary">
        {title}
      </Text>
      {entries.length > 0 ? (
        entries
      ) : (
        <LargeText color="textSecondary">{t('medical.notRecorded')}</LargeText>
      )}
    </View>
  );
}

function Contact({ name, relation, phone }: EmergencyContact) {
  const { links } = useServices();
  const { showToast } = useToast();
  const telephoneUrl = toTelephoneUrl(phone);
  const [title = '', ...details] = [name, relation, phone].filter(Boolean);
  const text = (
    <View className="flex-1">
      <LargeText>{title}</LargeText>
      {details.length > 0 && (
        <Text variant="header" color="textSecondary">
          {joinDetails(...details)}
        </Text>
      )}
    </View>
  );
  if (!telephoneUrl) {
    return <View className="flex-row py-1">{text}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('medical.contacts.call', {
        name: [title, ...details].join(', '),
      })}
      onPress={() =>
        links
          .openDialler(telephoneUrl)
          .catch(() => showToast(t('medical.contacts.callFailed'), 'error'))
      }
      className="flex-row items-center gap-3 py-1 active:opacity-60"
    >
      {text}
      <View className="size-control items-center justify-center rounded-full bg-accent">
        <Icon name="phone" size={24} color="onAccent" />
      </View>
    </Pressable>
  );
}

function renderTexts(texts: string[], color?: TextProps['color']) {
  return texts.filter(Boolean).map((text, index) => (
    <LargeText key={index} color={color}>
      {text}
    </LargeText>
  ));
}

/** The large-type view for a first responder. It shows no hidden field. */
export function MedicalCardScreen() {
  const { bottom } = useSafeAreaInsets();
  const card = useVaultSelector(state =>
    selectRecord(state, ['medicalCard'], MEDICAL_CARD_ID),
  );
  useKeepAwake();
  if (!card) {
    return <MissingRecordScreen />;
  }
  const { contacts, insurance } = card;

  return (
    <View className="flex-1 bg-surface">
      <EmergencyHeader />
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View className="z-10">
          <BloodTypeBanner card={card} />
        </View>
        {MEDICAL_LISTS.map(name => (
          <Section
            key={name}
            title={t(`medical.${name}.section`)}
            entries={renderTexts(
              card[name],
              name === 'allergies' ? 'danger' : 'text',
            )}
          />
        ))}
        <Section
          title={t('medical.contacts.section', { count: contacts.length })}
          entries={contacts.map((contact, index) => (
            <Contact key={index} {...contact} />
          ))}
        />
        <Section
          title={t('medical.insurance')}
          entries={renderTexts(
            insurance
              ? [joinDetails(insurance.provider, insurance.policyNumber)]
              : [],
          )}
        />
        {card.customFields
          .filter(field => !field.hidden)
          .map(({ label, value }, index) => (
            <Section
              key={index}
              title={label || t('customFields.unnamed')}
              entries={renderTexts([value])}
            />
          ))}
      </ScrollView>
    </View>
  );
}
