import { createPressRelay } from './pressRelay';

function subscribe(relay) {
  const ids = [];
  const unsubscribe = relay.subscribe(id => ids.push(id));
  return { ids, unsubscribe };
}

test('delivers a press to the current listener', () => {
  const relay = createPressRelay();
  const { ids } = subscribe(relay);
  relay.reportPress('a');
  expect(ids).toEqual(['a']);
});

test('keeps the latest press until a listener subscribes', () => {
  const relay = createPressRelay();
  relay.reportPress('a');
  relay.reportPress('b');
  expect(subscribe(relay).ids).toEqual(['b']);
});

test('does not repeat a delivered press for a later listener', () => {
  const relay = createPressRelay();
  relay.reportPress('a');
  subscribe(relay).unsubscribe();
  expect(subscribe(relay).ids).toEqual([]);
});

test('stops delivering to a listener that unsubscribed', () => {
  const relay = createPressRelay();
  const { ids, unsubscribe } = subscribe(relay);
  unsubscribe();
  relay.reportPress('a');
  expect(ids).toEqual([]);
});

test('delivers the press that launched the app', () => {
  const relay = createPressRelay();
  const { ids } = subscribe(relay);
  relay.reportLaunchPress('a');
  expect(ids).toEqual(['a']);
});

test('ignores a launch press that already arrived as an event', () => {
  const relay = createPressRelay();
  const { ids } = subscribe(relay);
  relay.reportPress('a');
  relay.reportLaunchPress('a');
  expect(ids).toEqual(['a']);
});
