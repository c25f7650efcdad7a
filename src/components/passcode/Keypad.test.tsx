import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { Keypad } from './Keypad';

const KEY_SIZE = 80;

function touchKey(label, pageX, touchCount) {
  fireEvent(screen.getByRole('button', { name: label }), 'touchStart', {
    nativeEvent: { pageX, pageY: 40, touches: Array(touchCount).fill({}) },
  });
}

let onDigit;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  // Lays the keys out in one row: key N starts at N * 100.
  jest.spyOn(View.prototype, 'measure').mockImplementation(function (callback) {
    const left = Number(this.props.accessibilityLabel) * 100;
    callback(0, 0, KEY_SIZE, KEY_SIZE, left, 0);
  });
  onDigit = jest.fn();
  render(<Keypad isDisabled={false} onDigit={onDigit} onDelete={jest.fn()} />);
});

afterEach(() => jest.restoreAllMocks());

test('on Android a second thumb enters the digit that it is on', () => {
  touchKey('1', 140, 1);
  touchKey('1', 240, 2);
  expect(onDigit.mock.calls).toEqual([['1'], ['2']]);
});

test('on Android a second thumb between two keys enters nothing', () => {
  touchKey('1', 140, 1);
  touchKey('1', 290, 2);
  expect(onDigit.mock.calls).toEqual([['1']]);
});
