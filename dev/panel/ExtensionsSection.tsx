import { useEffect, useState } from 'react';

import {
  readWidgetSnapshot,
  type WidgetSnapshot,
} from '../../src/core/snapshots/widgetSnapshot';
import { deviceControls } from '../device/deviceControls';
import { extensions, snapshotEvents } from '../standIns/extensions';
import { webCrypto } from '../standIns/webCrypto';
import { Section, StateCheckbox, StateSelect } from './controls';

function useWidgetSnapshot(): WidgetSnapshot | null {
  const [snapshot, setSnapshot] = useState<WidgetSnapshot | null>(null);
  useEffect(() => {
    const reloadSnapshot = () =>
      void readWidgetSnapshot({ crypto: webCrypto, extensions }).then(
        setSnapshot,
      );
    reloadSnapshot();
    return snapshotEvents.subscribe(reloadSnapshot);
  }, []);
  return snapshot;
}

function tapWidget(url: string): void {
  deviceControls.openLink(url);
  deviceControls.bringToForeground();
}

export function ExtensionsSection() {
  const { bankCards = [], barcodeCards = [] } = useWidgetSnapshot() ?? {};
  const widgets = [
    ...bankCards.map(card => ({
      ...card,
      caption: card.fullNumber ?? card.maskedNumber,
    })),
    ...barcodeCards,
  ];
  return (
    <Section title={`Widgets (${widgets.length}) and AutoFill`}>
      {widgets.length === 0 && <p>Choose cards in Settings → Widgets.</p>}
      {widgets.map(({ url, title, caption }) => (
        <div key={url} className="row">
          <p>
            {title}
            <br />
            <code>{caption}</code>
          </p>
          <button onClick={() => tapWidget(url)}>Tap</button>
        </div>
      ))}
      <StateSelect
        label="Set-up steps"
        name="platform"
        options={{ iPhone: 'ios', Android: 'android' }}
      />
      <StateCheckbox
        label="Clasp is the AutoFill provider"
        name="isAutofillProvider"
      />
      <div className="buttons">
        <button onClick={() => void deviceControls.invalidateAutofillKey()}>
          Invalidate the AutoFill key
        </button>
      </div>
    </Section>
  );
}
