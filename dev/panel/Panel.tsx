import { useEffect, useReducer, useSyncExternalStore } from 'react';

import { getDeviceState, subscribeToDeviceState } from '../device/deviceState';
import { restartApp, type StorageAction } from '../device/launchOptions';
import { DECOY_PASSCODE, MAIN_PASSCODE } from '../sampleVault/passcodes';
import { Section, StateCheckbox } from './controls';
import { ExtensionsSection } from './ExtensionsSection';
import { CameraSection, PermissionsSection } from './sensorSections';
import {
  LifecycleSection,
  LinkSection,
  NotificationsSection,
  OutputSection,
} from './systemSections';

const CLOCK_REFRESH_MS = 1000;

const restartWith = (storageAction: StorageAction) => () =>
  restartApp({ storageAction });

/** Renders again on every state change and clock tick, sections included. */
export function Panel() {
  useSyncExternalStore(subscribeToDeviceState, getDeviceState);
  const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(countTick, CLOCK_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <h1>Simulated device</h1>
      <Section title="Data" isOpen>
        <div className="buttons">
          <button className="primary" onClick={restartWith('loadSampleVault')}>
            Load sample vault
          </button>
          <button onClick={restartWith('reset')}>Reset device</button>
        </div>
        <p>
          Both erase this browser’s vault. The sample’s passcode is{' '}
          <code>{MAIN_PASSCODE}</code>, and its decoy’s is{' '}
          <code>{DECOY_PASSCODE}</code>.
        </p>
      </Section>
      <LifecycleSection />
      <PermissionsSection />
      <CameraSection />
      <OutputSection />
      <NotificationsSection />
      <ExtensionsSection />
      <LinkSection />
      <Section title="Faults">
        <StateCheckbox label="The disk is full" name="isDiskFull" />
        <StateCheckbox
          label="The device key is unreadable"
          name="isDeviceKeyUnreadable"
        />
        <div className="buttons">
          <button onClick={restartWith('damageRecord')}>Damage a record</button>
          <button onClick={restartWith('damageVault')}>Damage the vault</button>
          <button onClick={restartWith('damageHeader')}>
            Damage the header
          </button>
          <button onClick={restartWith('raiseFormatVersion')}>
            Use a newer format
          </button>
        </div>
      </Section>
    </>
  );
}
