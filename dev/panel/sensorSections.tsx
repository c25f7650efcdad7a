import { BARCODE_FORMATS } from '../../src/models/barcodeFormat';
import { getDeviceState, setDeviceState } from '../device/deviceState';
import { Section, StateCheckbox, StateSelect, TextField } from './controls';

const PERMISSION_OPTIONS = {
  'Not asked yet': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
} as const;

export function PermissionsSection() {
  return (
    <Section title="Biometrics and permissions" isOpen>
      <StateSelect
        label="Biometric"
        name="biometricKind"
        options={{
          'Face ID': 'faceId',
          'Touch ID': 'touchId',
          Face: 'face',
          Fingerprint: 'fingerprint',
          Iris: 'iris',
          'None enrolled': null,
        }}
      />
      <StateSelect
        label="Biometric result"
        name="biometricResult"
        options={{
          Recognised: 'success',
          Cancelled: 'cancelled',
          'Locked out': 'lockedOut',
          'Enrolment changed': 'unavailable',
        }}
      />
      <StateSelect
        label="Camera"
        name="cameraPermission"
        options={PERMISSION_OPTIONS}
      />
      <StateSelect
        label="Notifications"
        name="notificationPermission"
        options={PERMISSION_OPTIONS}
      />
      <StateSelect
        label="When the app asks"
        name="permissionAnswer"
        options={{ Allow: 'granted', Deny: 'denied' }}
      />
    </Section>
  );
}

export function CameraSection() {
  const state = getDeviceState();
  return (
    <Section title="What the camera sees">
      <TextField
        label="Code content"
        value={state.cameraCodeText}
        onChange={cameraCodeText => setDeviceState({ cameraCodeText })}
      />
      <StateSelect
        label="Code format"
        name="cameraCodeFormat"
        options={Object.fromEntries(
          BARCODE_FORMATS.map(format => [format, format]),
        )}
      />
      <TextField
        label="Lines of text"
        rowCount={3}
        value={state.cameraText}
        onChange={cameraText => setDeviceState({ cameraText })}
      />
      <StateCheckbox label="The camera fails" name="isCameraFailing" />
    </Section>
  );
}
