import type { Services } from '../../src/device/services';

/** Sums the time during which at least one call is pending. */
function createBusyTimer() {
  let pendingCount = 0;
  let startMs = 0;
  let totalMs = 0;
  return {
    getTotalMs: () =>
      totalMs + (pendingCount > 0 ? performance.now() - startMs : 0),
    measure<Parameters extends unknown[], Result>(
      call: (...parameters: Parameters) => Promise<Result>,
    ) {
      return (...parameters: Parameters) => {
        if (pendingCount++ === 0) {
          startMs = performance.now();
        }
        return call(...parameters).finally(() => {
          if (--pendingCount === 0) {
            totalMs += performance.now() - startMs;
          }
        });
      };
    },
  };
}

const derivationTimer = createBusyTimer();
const storageTimer = createBusyTimer();

/** `storageMs` covers sql.js, IndexedDB and WebCrypto, which a phone lacks. */
export function getStandInTimes() {
  return {
    derivationMs: derivationTimer.getTotalMs(),
    storageMs: storageTimer.getTotalMs(),
  };
}

/** Lets the screens benchmark tell the stand-ins' time from the app's. */
export function addStandInTimers(services: Services): Services {
  const { crypto, databases } = services;
  const { measure } = storageTimer;
  return {
    ...services,
    crypto: {
      ...crypto,
      deriveArgon2id: derivationTimer.measure(crypto.deriveArgon2id),
      encrypt: measure(crypto.encrypt),
      decrypt: measure(crypto.decrypt),
    },
    databases: {
      async open(...parameters) {
        const database = await measure(databases.open)(...parameters);
        return {
          ...database,
          execute: measure(database.execute),
          executeTransaction: measure(database.executeTransaction),
        };
      },
    },
  };
}
