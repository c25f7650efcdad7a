import { act, screen } from '@testing-library/react-native';
import { HMAC } from 'crypto-es';

import { buildLogin, buildTotp } from '../../../test/builders/buildLogin';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openTab, renderUnlockedApp } from '../../../test/support/renderApp';

const LOGINS = Array.from({ length: 2000 }, (_, index) =>
  buildLogin({
    title: `Site ${String(index).padStart(4, '0')}`,
    totp: index % 20 < 3 ? buildTotp() : null,
  }),
);

/** Every row has one tile, so the gradient's renders count the rows' renders. */
async function openLargeList() {
  const services = createFakeServices();
  const renderGradient = jest.fn(() => null);
  services.views.Gradient = renderGradient;
  await renderUnlockedApp({ records: LOGINS, services });
  // React's scheduler outlives a test, so its own queues stay real.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });
  await openTab('Logins');
  await screen.findAllByRole('timer');

  async function advanceSeconds(secondCount) {
    for (let second = 0; second < secondCount; second += 1) {
      services.clock.advance(1000);
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }
  }

  // Lets the tab's transition and the list's first layout end.
  await advanceSeconds(2);
  return { services, renderGradient, advanceSeconds };
}

afterEach(() => {
  jest.useRealTimers();
});

test('one timer drives all codes', async () => {
  await openLargeList();
  expect(screen.getAllByRole('timer').length).toBeGreaterThan(1);
  expect(jest.getTimerCount()).toBe(1);
});

test('a code is computed once per period, for rendered rows only', async () => {
  const { advanceSeconds } = await openLargeList();
  const codeCount = screen.getAllByRole('timer').length;
  const computeHmac = jest.spyOn(HMAC.prototype, 'finalize');
  await advanceSeconds(30);
  expect(codeCount).toBeLessThan(20);
  expect(computeHmac).toHaveBeenCalledTimes(codeCount);
});

test('a tick re-renders the codes and no row', async () => {
  const { renderGradient, advanceSeconds } = await openLargeList();
  renderGradient.mockClear();
  await advanceSeconds(1);
  expect(screen.getAllByLabelText('27 seconds left')).not.toEqual([]);
  expect(renderGradient).not.toHaveBeenCalled();
});

test.each([
  ['another tab is open', () => openTab('Settings')],
  [
    'the app is not active',
    services => act(async () => services.appLifecycle.setState('inactive')),
  ],
])('the timer stops while %s', async (_, hideList) => {
  const { services, advanceSeconds } = await openLargeList();
  await hideList(services);
  await advanceSeconds(2);
  expect(jest.getTimerCount()).toBe(0);
});
