import { format } from 'date-fns/format';
import { useState } from 'react';

import { deviceControls } from '../device/deviceControls';
import { getDeviceState, setDeviceState } from '../device/deviceState';
import { clock, getClipboardText } from '../standIns/system';
import { Readout, Section, StateCheckbox, TextField } from './controls';

const MINUTE_MS = 60_000;
const CLOCK_STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 hour': 60 * MINUTE_MS,
  '+1 day': 24 * 60 * MINUTE_MS,
};

const formatTime = (timeMs: number) => format(timeMs, 'd MMM yyyy HH:mm');

export function LifecycleSection() {
  const isActive = getDeviceState().lifecycleState === 'active';
  return (
    <Section title="App and clock" isOpen>
      <div className="buttons">
        {isActive ? (
          <button onClick={deviceControls.sendToBackground}>Leave app</button>
        ) : (
          <button
            className="primary"
            onClick={deviceControls.bringToForeground}
          >
            Return to app
          </button>
        )}
        <button onClick={() => deviceControls.restartApp()}>Restart app</button>
        <button onClick={deviceControls.reboot}>Reboot</button>
      </div>
      <Readout label="Date" value={formatTime(clock.getTimeMs())} />
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button
            key={label}
            onClick={() => deviceControls.advanceClock(durationMs)}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}

export function OutputSection() {
  const { brightness, isKeptAwake, dialledUrl } = getDeviceState();
  return (
    <Section title="Screen and clipboard">
      <label>
        Phone
        <select>
          <option value="regular">390 × 844</option>
          <option value="small">320 × 568</option>
        </select>
      </label>
      <Readout label="Brightness" value={`${Math.round(brightness * 100)}%`} />
      <Readout label="Kept awake" value={isKeptAwake ? 'Yes' : 'No'} />
      <Readout label="Last call" value={dialledUrl ?? 'None'} />
      <TextField
        label="Clipboard"
        value={getClipboardText()}
        onChange={clipboardText =>
          setDeviceState({ clipboardText, clipboardExpiresAtMs: null })
        }
      />
    </Section>
  );
}

export function NotificationsSection() {
  const { pendingNotifications } = getDeviceState();
  return (
    <Section title={`Notifications (${pendingNotifications.length})`}>
      {pendingNotifications.length === 0 && <p>None is scheduled.</p>}
      {pendingNotifications.map(({ id, fireAtMs, body }) => (
        <div key={id} className="row">
          <p>
            <code>{formatTime(fireAtMs)}</code>
            <br />
            {body}
          </p>
          <button onClick={() => deviceControls.pressNotification(id)}>
            Tap
          </button>
        </div>
      ))}
      <StateCheckbox label="Scheduling fails" name="isSchedulerFailing" />
    </Section>
  );
}

export function LinkSection() {
  const [url, setUrl] = useState('clasp://');
  return (
    <Section title="Deep link">
      <TextField label="Link" value={url} onChange={setUrl} />
      <div className="buttons">
        <button onClick={() => deviceControls.openLink(url)}>Open</button>
        <button onClick={() => deviceControls.restartApp({ launchUrl: url })}>
          Open from a cold start
        </button>
      </div>
    </Section>
  );
}
