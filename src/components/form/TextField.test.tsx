import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TextField } from './TextField';

function renderField(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<TextField label="Value" {...props} />);
}

function getInput() {
  return screen.getByLabelText('Value');
}

afterEach(() => jest.restoreAllMocks());

test('a verbatim field keeps the Android keyboard that has every script', () => {
  renderField('android', { isVerbatim: true });
  expect(getInput().props.keyboardType).toBeUndefined();
  expect(getInput().props.autoCorrect).toBe(false);
});

test("a multi-line secret gets Android's password keyboard", () => {
  renderField('android', { isSecret: true, multiline: true });
  expect(getInput().props.keyboardType).toBe('visible-password');
  expect(getInput().props.secureTextEntry).toBeUndefined();
});

test('revealing a secret on Android does not change its keyboard type', () => {
  renderField('android', { isSecret: true, value: 'hunter2' });
  fireEvent.press(screen.getByRole('button'));
  expect(getInput().props.secureTextEntry).toBe(false);
  expect(getInput().props.keyboardType).toBeUndefined();
});

test('iOS reveals a stored secret before an edit would clear it', () => {
  renderField('ios', { isSecret: true, value: 'hunter2' });
  fireEvent(getInput(), 'focus');
  expect(getInput().props.secureTextEntry).toBe(false);
});

test('a new secret is typed masked', () => {
  renderField('ios', { isSecret: true, value: '' });
  fireEvent(getInput(), 'focus');
  expect(getInput().props.secureTextEntry).toBe(true);
});
