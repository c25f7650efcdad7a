import { t } from '../../i18n';
import type { Login, LoginRecord } from '../../models/logins';

type LoginNames = Pick<Login, 'website' | 'username' | 'totp'>;

// Not tldts, whose import evaluates the whole Public Suffix List.
const HOST =
  /^(?:[a-z][a-z\d+.-]*:\/\/)?(?:[^/?#]*@)?(\[[\da-f:]+\]|[^\s/?#:]+)(?::\d*)?(?:[/?#]|$)/i;

/** The host without "www.", or the text itself if it is not an address. */
export function formatWebsite(website: string): string {
  const text = website.trim();
  const host = HOST.exec(text)?.[1];
  return host?.includes('.')
    ? host.toLowerCase().replace(/^www\./, '')
    : (host ?? text);
}

/** The title of a login whose owner typed none. */
export function getDefaultTitle({ website, username, totp }: LoginNames) {
  return (
    totp?.issuer ||
    formatWebsite(website) ||
    username.trim() ||
    totp?.account ||
    t(totp ? 'logins.code.label' : 'logins.login')
  );
}

/** The two lines that name a record in the list and in search. No secrets. */
export function getLoginSummary(record: LoginRecord): {
  title: string;
  subtitle: string;
} {
  if (record.type === 'apiCredential') {
    const kindName = t(`logins.api.kinds.${record.kind}`);
    return record.title
      ? { title: record.title, subtitle: kindName }
      : { title: kindName, subtitle: '' };
  }
  const title = record.title || getDefaultTitle(record);
  const subtitles = [
    record.username,
    record.totp?.account,
    formatWebsite(record.website),
  ];
  return {
    title,
    subtitle: subtitles.find(text => text && text !== title) ?? '',
  };
}
