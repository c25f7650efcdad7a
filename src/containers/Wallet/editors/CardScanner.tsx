import { useEffect, useEffectEvent, useReducer } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { CameraModal } from '../../../components/CameraModal';
import { CARD_ASPECT_RATIO } from '../../../components/CardLineArt';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import {
  addCardReading,
  INITIAL_SCAN_STATE,
} from '../../../core/cards/scan/cardScanState';
import {
  parseCardLines,
  type CardReading,
} from '../../../core/cards/scan/parseCardLines';
import { toCalendarDate } from '../../../core/dates/calendarDate';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';

const FIELDS = ['number', 'expiry', 'securityCode'] as const;

function FieldChip({ field, isRead }: { field: string; isRead: boolean }) {
  return (
    <View
      accessible
      aria-label={t(`wallet.cardScan.${isRead ? 'found' : 'missing'}`, {
        field,
      })}
      className="flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-2.5 py-1.5"
    >
      <Icon
        name={isRead ? 'check-circle' : 'circle-outline'}
        color={isRead ? 'success' : 'textSecondary'}
        size={16}
      />
      <Text variant="secondaryStrong">{field}</Text>
    </View>
  );
}

interface CardScannerProps {
  /** Called when every field is read, or the owner accepts those that are. */
  onRead(reading: CardReading): void;
  onClose(): void;
}

/** Receives only recognised text from the camera, never an image. */
export function CardScanner({ onRead, onClose }: CardScannerProps) {
  const { views, clock, haptics } = useServices();
  const [{ confirmed }, addReading] = useReducer(
    addCardReading,
    INITIAL_SCAN_STATE,
  );
  const readCount = FIELDS.filter(field => confirmed[field]).length;

  const reportProgress = useEffectEvent(() => {
    haptics.trigger('success');
    if (readCount === FIELDS.length) {
      onRead(confirmed);
    }
  });
  useEffect(() => {
    if (readCount > 0) {
      reportProgress();
    }
  }, [readCount]);

  return (
    <CameraModal
      title={t('wallet.cardScan.title')}
      purpose={t('wallet.cardScan.purpose')}
      fallback={{ label: t('wallet.actions.typeInstead'), onPress: onClose }}
      guideAspectRatio={CARD_ASPECT_RATIO}
      renderCamera={props => (
        <views.TextScanner
          {...props}
          onLines={lines =>
            addReading(parseCardLines(lines, toCalendarDate(clock.getTimeMs())))
          }
        />
      )}
      mainControl={
        <Button
          label={t('wallet.cardScan.use')}
          isDisabled={readCount === 0}
          onPress={() => onRead(confirmed)}
        />
      }
      onClose={onClose}
    >
      <Text aria-live="polite" variant="rowTitle" className="text-center">
        {t(
          `wallet.cardScan.${confirmed.number && confirmed.expiry ? 'turnOver' : 'start'}`,
        )}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        {FIELDS.map(field => (
          <FieldChip
            key={field}
            field={t(`wallet.cardScan.${field}`)}
            isRead={!!confirmed[field]}
          />
        ))}
      </View>
      <Text variant="secondary" color="textSecondary" className="text-center">
        {t('wallet.cardScan.privacy')}
      </Text>
    </CameraModal>
  );
}
