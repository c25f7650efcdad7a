import { getDomain, getHostname } from 'tldts';
import { toASCII } from 'tr46';

import { removeInvisibleCharacters } from '../text/normalizeCode';
import suffixParentDomains from './suffixParentDomains.json';

export interface MatchRule {
  /** Lower-case ASCII, without brackets or a trailing dot. */
  host: string;
  includesSubdomains: boolean;
}

const SUFFIX_PARENT_DOMAINS = new Set(suffixParentDomains.domains);
const HOST_OPTIONS = { allowPrivateDomains: true, extractHostname: false };
/** Password managers export apps this way. A package name is not a domain. */
const APP_SCHEME = /^(android|androidapp|android-app|iosapp):/i;

const MAIL_ADDRESS = /^[^/?#]*@/;
/** A scheme's slashes, or a dot between labels. */
const ADDRESS_MARK = /\/\/|[^.][.。][^.]/;
const WRAPPING_PUNCTUATION = /^[<("'“‘„«]+|[>)"'”’“»,;!]+\.?$/g;
const WILDCARD_LABEL = /(^|\/\/)\*\./;

/** Drops a caption, a remark and the punctuation around a pasted address. */
function findAddress(website: string): string | undefined {
  const words = removeInvisibleCharacters(website)
    .normalize('NFKC')
    .trim()
    .split(/\s+/)
    .map(word =>
      word.replace(WRAPPING_PUNCTUATION, '').replace(WILDCARD_LABEL, '$1'),
    );
  // A single label, such as "nas", is a host only when it stands alone.
  return words.find(
    word =>
      (words.length === 1 || ADDRESS_MARK.test(word)) &&
      !APP_SCHEME.test(word) &&
      !MAIL_ADDRESS.test(word),
  );
}

/** Returns null unless `website`, as typed or pasted, has an address. */
function extractHost(website: string): string | null {
  const address = findAddress(website);
  const host = address ? getHostname(address) : null;
  if (!host || !/[\u0080-\uffff]/.test(host)) {
    return host;
  }
  const asciiHost = toASCII(host);
  return asciiHost && getHostname(asciiHost);
}

function createExactRule(host: string): MatchRule {
  return { host, includesSubdomains: false };
}

/** Returns the rules for the hosts on which a login of `website` is offered. */
export function createMatchRules(website: string): MatchRule[] {
  const host = extractHost(website);
  if (!host) {
    return [];
  }
  // It is null for an IP address, a single label and a public suffix.
  const domain = getDomain(host, HOST_OPTIONS);
  if (!domain) {
    return [createExactRule(host)];
  }
  if (!SUFFIX_PARENT_DOMAINS.has(domain)) {
    return [{ host: domain, includesSubdomains: true }];
  }
  // Some subdomains, such as those of s3.amazonaws.com, have other owners.
  return [...new Set([host, domain, `www.${domain}`])]
    .filter(candidate => getDomain(candidate, HOST_OPTIONS) === domain)
    .map(createExactRule);
}
