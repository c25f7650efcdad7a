import { toBiometricFailure } from './biometricFailure';

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'cancelled'],
  ['ERR_BIOMETRIC_CANCELLED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
  ['ERR_BIOMETRIC_LOCKED_OUT', 'lockedOut'],
  ['E_AUTH_ERROR', 'unavailable'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('maps the code %s to %s', (code, expectedFailure) => {
  const error = Object.assign(new Error('read failed'), { code });
  expect(toBiometricFailure(error)).toBe(expectedFailure);
});

test('reads the code of a rejection that is not an Error', () => {
  expect(toBiometricFailure({ code: 'E_AUTH_CANCELED' })).toBe('cancelled');
});

test.each([new Error('no code'), null, undefined, 'text'])(
  'maps the rejection %p, which has no code, to unavailable',
  error => {
    expect(toBiometricFailure(error)).toBe('unavailable');
  },
);
