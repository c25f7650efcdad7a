// Usage: tsx scripts/suffixParentDomains.ts, after each tldts upgrade.
// Lists the registrable domains that contain a public suffix. tldts has no API
// to enumerate its rules, so this walks its trie: any other copy of the Public
// Suffix List would disagree with the one that the app matches against.
import { writeFileSync } from 'node:fs';

import { getDomain } from 'tldts';
import { version } from 'tldts/package.json';
import * as trie from 'tldts/src/data/trie';

const OUTPUT_PATH = 'src/core/snapshots/suffixParentDomains.json';

let labelOffset = 0;
const edges = Array.from(trie.edgeChild, (childNode, edgeIndex) => {
  const start = labelOffset;
  labelOffset += trie.edgeLength[edgeIndex] ?? 0;
  return { childNode, label: trie.labelText.slice(start, labelOffset) };
});

/** Returns each host at or below `node` that has a rule beneath it. */
function listParentHosts(node: number, labels: string[]): string[] {
  const nodeEdges = edges.slice(trie.edgeStart[node], trie.edgeStart[node + 1]);
  const descendants = nodeEdges.flatMap(({ childNode, label }) =>
    listParentHosts(childNode, [label, ...labels]),
  );
  return nodeEdges.length > 0 ? [labels.join('.'), ...descendants] : [];
}

const domains = listParentHosts(trie.rulesRoot, [])
  .filter(host => getDomain(host, { allowPrivateDomains: true }) === host)
  .sort();

const output = { tldtsVersion: version, domains };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
