import '../global.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { applyFontScale } from './accessibility/applyFontScale';
import { deviceControls } from './device/deviceControls';
import { getDeviceState } from './device/deviceState';
import { takeLaunchOptions } from './device/launchOptions';
import { addStandInTimers } from './device/standInTimers';
import { prepareStorage } from './device/storageActions';
import { Panel } from './panel/Panel';
import { PhoneSafeArea } from './PhoneSafeArea';
import { createPreviewServices } from './standIns/createPreviewServices';

async function launchApp(appElement: HTMLElement): Promise<void> {
  const options = takeLaunchOptions();
  const services = addStandInTimers(
    createPreviewServices(options.launchUrl ?? null),
  );
  // A phone has its fonts before the first layout.
  await Promise.all(Array.from(document.fonts, font => font.load()));
  await prepareStorage(options, services);
  const { fontScale } = getDeviceState();
  if (fontScale !== 1) {
    applyFontScale(fontScale);
  }
  createRoot(appElement).render(
    <PhoneSafeArea>
      <App services={services} />
    </PhoneSafeArea>,
  );
}

// The panel is absent when a browser test opens phone.html without the frame.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(<Panel />);
}

const appElement = document.getElementById('app');
if (appElement) {
  void launchApp(appElement)
    .catch(console.error)
    .then(() => {
      window.device = deviceControls;
    });
}
