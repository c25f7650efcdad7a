import type { Login } from '../../models/logins';
import { getLoginSummary } from '../logins/getLoginSummary';
import { createRecordSorter } from '../records/sortRecords';
import { forEachInSlices } from '../forEachInSlices';
import { foldText } from '../text/foldText';
import { getMonogram } from '../text/getMonogram';
import { createMatchRules, type MatchRule } from './matchRules';
import { getSnapshotColors, type SnapshotColors } from './snapshotColors';

interface LoginEntry {
  id: string;
  title: string;
  subtitle: string;
  initial: string;
  colors: SnapshotColors;
  username: string;
  password: string;
  rules: MatchRule[];
}

export interface AutofillSnapshot {
  logins: LoginEntry[];
}

/** Records are immutable, so a save recomputes only its own entry. */
const entryCache = new WeakMap<Login, LoginEntry>();

function createLoginEntry(login: Login): LoginEntry {
  const { title, subtitle } = getLoginSummary(login);
  return {
    id: login.id,
    title,
    subtitle,
    initial: getMonogram(title),
    colors: getSnapshotColors(login.palette),
    username: login.username,
    password: login.password,
    rules: createMatchRules(login.website),
  };
}

function getLoginEntry(login: Login): LoginEntry {
  const entry = entryCache.get(login) ?? createLoginEntry(login);
  entryCache.set(login, entry);
  return entry;
}

const sortLogins = createRecordSorter<Login>(login =>
  foldText(getLoginEntry(login).title),
);

/**
 * Fills the cache in slices, so that a large vault does not block the screen.
 * It resolves early when `signal` is aborted, since the cache is optional.
 */
export async function cacheLoginEntries(
  logins: Login[],
  signal: AbortSignal,
): Promise<void> {
  await Promise.allSettled([forEachInSlices(logins, signal, getLoginEntry)]);
}

export function createAutofillSnapshot(logins: Login[]): AutofillSnapshot {
  const fillableLogins = logins.filter(
    login => login.username || login.password,
  );
  return { logins: sortLogins(fillableLogins).map(getLoginEntry) };
}
