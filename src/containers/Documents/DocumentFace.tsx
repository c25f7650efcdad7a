import { View } from 'react-native';

import { CARD_ASPECT_RATIO, CardLineArt } from '../../components/CardLineArt';
import { Icon, type IconName } from '../../components/Icon';
import { PaletteSurface } from '../../components/PaletteSurface';
import {
  getRecordLabel,
  RecordMarks,
} from '../../components/record/RecordMarks';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { getExpiryStatus } from '../../core/dates/expiry';
import {
  getDocumentTitle,
  maskDocumentNumber,
} from '../../core/documents/documentText';
import { useServices } from '../../hooks/useServices';
import type { IdentityDocument } from '../../models/documents';
import type { CommonFields } from '../../models/recordBase';
import type { RecordFields } from '../../models/vaultRecord';

export const DOCUMENT_ICONS = {
  passport: 'passport',
  nationalId: 'card-account-details-outline',
  driverLicence: 'car',
  residencePermit: 'home-account',
  custom: 'file-certificate-outline',
} satisfies Record<IdentityDocument['documentType'], IconName>;

/** A stored document, or an editor's current values. */
type DocumentFields = RecordFields<'identityDocument'> & CommonFields;

function useExpiryStatus({ expiry }: DocumentFields) {
  const { clock } = useServices();
  return expiry ? getExpiryStatus(expiry, clock.getTimeMs()) : null;
}

function ExpiryLabel({ document }: { document: DocumentFields }) {
  const status = useExpiryStatus(document);
  return (
    status && (
      <View className="shrink flex-row items-center gap-1">
        {status.state === 'expired' && <Icon name="alert-circle" size={14} />}
        <Text variant="caption" className="shrink">
          {status.text}
        </Text>
      </View>
    )
  );
}

/** The small face in the tab's grid. */
export function DocumentTile({
  document,
  onPress,
}: {
  document: DocumentFields;
  onPress(): void;
}) {
  const title = getDocumentTitle(document);
  const expiryText = useExpiryStatus(document)?.text ?? '';
  return (
    <SpringPressable
      aria-label={getRecordLabel(
        document,
        title,
        document.holderName,
        expiryText,
      )}
      onPress={onPress}
      containerStyle={{ flexGrow: 1 }}
      className="grow"
    >
      <PaletteSurface
        palette={document.palette}
        className="min-h-32 grow gap-0.5 rounded-group p-3.5"
      >
        <CardLineArt />
        <View className="grow flex-row items-start justify-between pb-3">
          <Icon name={DOCUMENT_ICONS[document.documentType]} size={26} />
          <RecordMarks record={document} />
        </View>
        <Text variant="button" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {document.holderName}
        </Text>
        <Text variant="monoSmall" numberOfLines={1}>
          {maskDocumentNumber(document.number)}
        </Text>
        <ExpiryLabel document={document} />
      </PaletteSurface>
    </SpringPressable>
  );
}

/** The full-size face. Its text repeats the fields, so screen readers skip it. */
export function DocumentCard({
  document,
  isRevealed,
}: {
  document: DocumentFields;
  isRevealed: boolean;
}) {
  const { number, holderName } = document;
  return (
    <PaletteSurface
      aria-hidden
      palette={document.palette}
      className="flex-row rounded-group"
    >
      <CardLineArt />
      {/* Sets the minimum height, so that large text can make the card taller. */}
      <View
        className="-mr-[100%] w-full"
        style={{ aspectRatio: CARD_ASPECT_RATIO }}
      />
      <View className="w-full justify-between gap-4 p-5">
        <View className="flex-row items-center gap-2">
          <Icon name={DOCUMENT_ICONS[document.documentType]} size={26} />
          <Text variant="header" numberOfLines={1} className="flex-1">
            {getDocumentTitle(document)}
          </Text>
          <RecordMarks record={document} />
        </View>
        <View className="gap-1">
          <Text variant="monoLarge" numberOfLines={1}>
            {isRevealed ? number : maskDocumentNumber(number)}
          </Text>
          <View className="flex-row items-center justify-between gap-3">
            <Text
              variant="secondaryStrong"
              numberOfLines={1}
              className="flex-1"
            >
              {holderName}
            </Text>
            <ExpiryLabel document={document} />
          </View>
        </View>
      </View>
    </PaletteSurface>
  );
}
