// Usage: tsx scripts/suffixParentDomains.ts <path of public_suffix_list.dat>
// Adds the registrable domains that contain a public suffix to OUTPUT_PATH. The
// list is at https://publicsuffix.org/list/, and in Debian's `publicsuffix`.
import { readFileSync, writeFileSync } from 'node:fs';
import { domainToASCII } from 'node:url';

import { getDomain, getPublicSuffix } from 'tldts';

import stored from '../src/core/snapshots/suffixParentDomains.json';

const OUTPUT_PATH = 'src/core/snapshots/suffixParentDomains.json';
const HOST_OPTIONS = { allowPrivateDomains: true };

/** For `a.b.c` and `*.b.c` alike, returns `b.c` and `c`. */
function listParentHosts(rule: string): string[] {
  const [, ...labels] = rule.split('.');
  return labels.map((_, index) => domainToASCII(labels.slice(index).join('.')));
}

function isRegistrableDomain(host: string): boolean {
  return getDomain(host, HOST_OPTIONS) === host;
}

/** False for a rule that the list has dropped by the version in tldts. */
function isCurrentRule(rule: string): boolean {
  const suffix = domainToASCII(rule.replace('*', 'any'));
  return getPublicSuffix(suffix, HOST_OPTIONS) === suffix;
}

const [listPath] = process.argv.slice(2);
if (!listPath) {
  throw new Error('the path of public_suffix_list.dat is required');
}
const rules = readFileSync(listPath, 'utf8').match(/^(?!\/\/)\S+/gm) ?? [];

// Stored domains stay: dropping one widens AutoFill's matches, and the given
// list can be older than the one in tldts.
const hosts = [
  ...stored.domains.map(domainToASCII),
  ...rules.filter(isCurrentRule).flatMap(listParentHosts),
];
const output = {
  source: 'Public Suffix List, https://publicsuffix.org, MPL-2.0',
  domains: [...new Set(hosts)].filter(isRegistrableDomain).sort(),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
