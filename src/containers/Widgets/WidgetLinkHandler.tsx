import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ScanView } from '../../components/wallet/ScanView';
import { findPaletteIndex } from '../../core/snapshots/snapshotColors';
import { resolveWidgetLink } from '../../core/snapshots/widgetLinks';
import type { BarcodeCardEntry } from '../../core/snapshots/widgetSnapshot';
import { useBackButton } from '../../hooks/useBackButton';
import { useRecordRequest } from '../../hooks/useRecordRequest';
import { useServices } from '../../hooks/useServices';
import { useVaultAccess } from '../../hooks/useVaultAccess';
import { WidgetSettingsRequestContext } from '../../hooks/useWidgetSettingsRequest';

interface SnapshotScanViewProps {
  card: BarcodeCardEntry;
  onClose(): void;
}

/** Keeps the vault locked, also if an unlock was under way when it opened. */
function SnapshotScanView({ card, onClose }: SnapshotScanViewProps) {
  const access = useVaultAccess();
  useBackButton(onClose);

  useEffect(() => {
    function lockOpenVault() {
      if (access.getState().status === 'unlocked') {
        void access.lock();
      }
    }
    lockOpenVault();
    return access.subscribe(lockOpenVault);
  }, [access]);

  return (
    <ScanView
      name={card.title}
      palette={findPaletteIndex(card.colors)}
      format={card.format}
      text={card.content}
      modules={card.modules}
      onClose={onClose}
    />
  );
}

/** Follows the widgets' deep links. Scan View takes the place of `children`. */
export function WidgetLinkHandler({ children }: { children: ReactNode }) {
  const services = useServices();
  const [, setRecordRequest] = useRecordRequest();
  const settingsRequestState = useState(false);
  const [, setIsSettingsRequested] = settingsRequestState;
  const [scanCard, setScanCard] = useState<BarcodeCardEntry | null>(null);

  const followLink = useEffectEvent(async (url: string | null) => {
    const link = url && (await resolveWidgetLink(services, url));
    if (!link) {
      return;
    }
    // The latest tap replaces any earlier one that still awaits an unlock.
    setScanCard(link.target === 'scanView' ? link.card : null);
    setIsSettingsRequested(link.target === 'settings');
    setRecordRequest(
      link.target === 'bankCard'
        ? { vaultId: 'main', recordId: link.recordId }
        : null,
    );
  });

  useEffect(() => {
    // If the snapshot cannot be read, the app opens as it does without a link.
    const { links } = services;
    void Promise.allSettled([links.getLaunchUrl().then(followLink)]);
    return links.subscribe(url => void Promise.allSettled([followLink(url)]));
  }, [services]);

  return (
    <WidgetSettingsRequestContext value={settingsRequestState}>
      {scanCard ? (
        <SnapshotScanView
          key={scanCard.id}
          card={scanCard}
          onClose={() => setScanCard(null)}
        />
      ) : (
        children
      )}
    </WidgetSettingsRequestContext>
  );
}
