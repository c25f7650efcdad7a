import { runInThisContext } from 'node:vm';

import { buildIdentityDocument } from '../../../test/builders/buildDocuments';
import {
  buildLicence,
  buildLoyaltyCard,
  buildPaymentCard,
} from '../../../test/builders/buildWalletRecords';
import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { FakeNotifications } from '../../../test/fakes/FakeNotifications';
import vectors from '../../../test/vectors/reminders.json';
import { getExpiryDate } from '../dates/expiry';
import { listReminders } from './listReminders';
import { reconcileReminders } from './reconcileReminders';
import { parseReminderId } from './reminderId';

// Jest gives tests a copy of `process`, whose TZ has no effect on Date.
const { env } = runInThisContext('process');
const initialTimeZone = env.TZ;

afterEach(() => {
  if (initialTimeZone === undefined) {
    delete env.TZ;
  } else {
    env.TZ = initialTimeZone;
  }
});

function createServices() {
  const clock = createFakeClock();
  const notifications = new FakeNotifications(clock);
  notifications.permission.status = 'granted';
  return { clock, notifications };
}

function buildDocument(expiry = '2027-03-01') {
  return buildIdentityDocument({ expiry, reminder: true });
}

/** One document a year, the earliest first. */
function buildDocuments(count) {
  return Array.from({ length: count }, (_, index) =>
    buildDocument(`${2027 + index}-03-01`),
  );
}

function listPendingRecordIds({ notifications }, vaultId = 'main') {
  return notifications.pending
    .map(({ id }) => parseReminderId(id))
    .filter(reminder => reminder?.vaultId === vaultId)
    .map(reminder => reminder.recordId);
}

test.each(vectors)('$id: $description', ({ input, expected }) => {
  const { now, timeZone, ...expiryFields } = input;
  env.TZ = timeZone;
  const buildRecord = input.expiry ? buildIdentityDocument : buildPaymentCard;
  const record = buildRecord({ ...expiryFields, reminder: true });

  expect(getExpiryDate(record)).toBe(expected.expiryDate);
  expect(listReminders('main', [record], Date.parse(now))).toMatchObject(
    expected.reminders.map(({ offsetDays, fireAt }) => ({
      offsetDays,
      fireAtMs: Date.parse(fireAt),
    })),
  );
});

test.each([
  [
    'a coded card',
    3,
    buildLoyaltyCard({ expiry: '2027-03-01', reminder: true }),
  ],
  ['a licence', 3, buildLicence({ expiry: '2027-03-01', reminder: true })],
  ['a record with its toggle off', 0, buildLicence({ expiry: '2027-03-01' })],
  ['a record without an expiry', 0, buildLicence({ reminder: true })],
])('%s has %i reminders', (_, expectedCount, record) => {
  expect(listReminders('main', [record], 0)).toHaveLength(expectedCount);
});

test('a notification holds nothing of its record but the id', async () => {
  const services = createServices();
  const document = buildDocument();
  await reconcileReminders(services, 'decoy', [document]);

  expect(services.notifications.pending[1]).toEqual({
    id: `reminder:1:7:${document.id}`,
    fireAtMs: new Date(2027, 1, 22, 9).getTime(),
    title: 'Expiry reminder',
    body: 'A saved item expires in 7 days',
  });
});

test('an edited expiry moves the reminders', async () => {
  const services = createServices();
  const document = buildDocument();
  await reconcileReminders(services, 'main', [document]);
  await reconcileReminders(services, 'main', [
    { ...document, expiry: '2026-06-20' },
  ]);

  expect(services.notifications.pending).toMatchObject([
    { fireAtMs: new Date(2026, 5, 19, 9).getTime() },
  ]);
});

test('a new time zone moves the reminders to 09:00 there', async () => {
  const services = createServices();
  const records = [buildDocument()];
  await reconcileReminders(services, 'main', records);
  env.TZ = 'Asia/Kathmandu';
  await reconcileReminders(services, 'main', records);

  expect(services.notifications.pending[2].fireAtMs).toBe(
    Date.parse('2027-02-28T09:00+05:45'),
  );
});

test('a second run schedules nothing', async () => {
  const services = createServices();
  const records = [buildDocument()];
  await reconcileReminders(services, 'main', records);
  services.notifications.isFailing = true;

  expect(await reconcileReminders(services, 'main', records)).toBe('success');
});

test('a vault keeps its earliest reminders within half of the limit', async () => {
  const services = createServices();
  services.notifications.maxPendingCount = 9;
  const [first, second, third] = buildDocuments(3);
  await reconcileReminders(services, 'main', [third, second, first]);

  expect(listPendingRecordIds(services)).toEqual([
    first.id,
    first.id,
    first.id,
    second.id,
  ]);
});

test('a run refills the reminders that have fired', async () => {
  const services = createServices();
  const records = buildDocuments(20);
  await reconcileReminders(services, 'main', records);
  services.clock.setTimeMs(Date.UTC(2030, 0));
  await reconcileReminders(services, 'main', records);

  expect(services.notifications.pending).toHaveLength(32);
});

test('one vault neither displaces nor cancels the other’s reminders', async () => {
  const services = createServices();
  const records = buildDocuments(30);
  await reconcileReminders(services, 'main', records);
  const mainNotifications = services.notifications.pending;

  await reconcileReminders(services, 'decoy', records);
  expect(listPendingRecordIds(services, 'decoy')).toHaveLength(32);
  await reconcileReminders(services, 'decoy', []);
  expect(services.notifications.pending).toEqual(mainNotifications);
});

test('concurrent runs end in the state of the last', async () => {
  const services = createServices();
  await Promise.all([
    reconcileReminders(services, 'main', buildDocuments(5)),
    reconcileReminders(services, 'main', []),
  ]);

  expect(services.notifications.pending).toEqual([]);
});

test('a reminder that the system delivers late is not cancelled', async () => {
  const services = createServices();
  const records = [buildDocument()];
  await reconcileReminders(services, 'main', records);
  const { pending } = services.notifications;
  services.clock.setTimeMs(pending[0].fireAtMs + 60_000);
  services.notifications.listPending = async () => pending;
  const cancel = jest.spyOn(services.notifications, 'cancel');
  await reconcileReminders(services, 'main', records);

  expect(cancel).not.toHaveBeenCalled();
});

test.each(['', 'other:0:7:id', 'reminder:2:7:id', 'reminder:0:7:'])(
  '"%s" is not the id of a reminder',
  notificationId => {
    expect(parseReminderId(notificationId)).toBeNull();
  },
);
