import { Group } from '../../components/Group';
import {
  DetailScreen,
  MissingRecordScreen,
} from '../../components/record/DetailScreen';
import { FieldRow } from '../../components/record/FieldRow';
import { RoundActions, type RoundAction } from '../../components/RoundActions';
import { formatDate } from '../../core/dates/calendarDate';
import {
  getDocumentTitle,
  maskDocumentNumber,
} from '../../core/documents/documentText';
import { useCopy } from '../../hooks/useCopy';
import { useRecord } from '../../hooks/useRecord';
import { RevealAllContext, useReveal } from '../../hooks/useReveal';
import { t } from '../../i18n';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { DocumentCard } from './DocumentFace';
import { ImageGrid } from './ImageGrid';

const TEXT_FIELDS = ['holderName', 'nationality', 'gender'] as const;
const DATE_FIELDS = ['birthDate', 'issueDate', 'expiry'] as const;

export function DocumentDetailScreen({
  route,
  navigation,
}: VaultScreenProps<'DocumentDetail'>) {
  const { recordId } = route.params;
  const document = useRecord(['identityDocument'], recordId);
  const copy = useCopy();
  const [isRevealed, setIsRevealed] = useReveal();
  if (!document) {
    return <MissingRecordScreen />;
  }
  const fileIds = document.imageFileIds;
  const imagesAction: RoundAction = {
    icon: 'image-outline',
    label: t('documents.images.section'),
    onPress: () =>
      navigation.navigate('DocumentImage', { fileIds, initialIndex: 0 }),
  };

  return (
    <RevealAllContext value={isRevealed}>
      <DetailScreen record={document} name={getDocumentTitle(document)}>
        <DocumentCard document={document} isRevealed={isRevealed} />
        <RoundActions
          actions={[
            {
              icon: 'content-copy',
              label: t('documents.copy'),
              accessibilityLabel: t('documents.copyNumber'),
              onPress: () => copy(document.number),
            },
            {
              icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
              label: t(isRevealed ? 'documents.hide' : 'documents.reveal'),
              onPress: () => setIsRevealed(!isRevealed),
            },
            ...(fileIds.length > 0 ? [imagesAction] : []),
            {
              icon: 'pencil-outline',
              label: t('actions.edit'),
              onPress: () =>
                navigation.navigate('DocumentEditor', { recordId }),
            },
          ]}
        />
        <Group>
          <FieldRow
            isSecret
            label={t('documents.number')}
            value={document.number}
            mask={maskDocumentNumber(document.number)}
          />
          {TEXT_FIELDS.filter(name => document[name]).map(name => (
            <FieldRow
              key={name}
              label={t(`documents.${name}`)}
              value={document[name]}
            />
          ))}
          {DATE_FIELDS.map(name => {
            const date = document[name];
            return (
              date && (
                <FieldRow
                  key={name}
                  label={t(`documents.${name}`)}
                  value={formatDate(date)}
                />
              )
            );
          })}
        </Group>
        {fileIds.length > 0 && <ImageGrid fileIds={fileIds} />}
      </DetailScreen>
    </RevealAllContext>
  );
}
