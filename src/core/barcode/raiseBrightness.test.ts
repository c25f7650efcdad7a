import { setImmediate } from 'node:timers/promises';

import { FakeDisplay } from '../../../test/fakes/FakeDisplay';
import { raiseBrightness } from './raiseBrightness';

test('restores the level when a request ends before it is applied', async () => {
  const display = new FakeDisplay();
  raiseBrightness(display)();
  await setImmediate();
  expect(display.brightness).toBe(0.4);
});

test('restores the level only after the last of two requests', async () => {
  const display = new FakeDisplay();
  const levels = [];
  for (const endRequest of [
    raiseBrightness(display),
    raiseBrightness(display),
  ]) {
    endRequest();
    await setImmediate();
    levels.push(display.brightness);
  }
  expect(levels).toEqual([1, 0.4]);
});

test('works again after the system refused a change', async () => {
  const display = new FakeDisplay();
  display.isFailing = true;
  raiseBrightness(display);
  await setImmediate();
  display.isFailing = false;
  raiseBrightness(display);
  await setImmediate();
  expect(display.brightness).toBe(1);
});
