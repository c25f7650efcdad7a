// Usage: tsx test/support/writeSnapshotFixtures.ts <outputDirectory>
//
// Writes snapshots with the app's own code, for the native readers' tests:
//
//   widgets.snapshot, autofill.snapshot   The sealed files.
//   widgets.key, autofill.key             Their keys, 32 raw bytes each.
//   widgets.json, autofill.json           The expected decrypted content.
//   autofill-cases.json                   [{id, requestingHost, matches}]
//
// The widget snapshot has the bank cards "last4" and "full", and one barcode
// card for each of the 12 formats, whose id is the format's name. The AutoFill
// snapshot has one login for each case of autofill-domains.json, with the
// case's id. `matches` says whether that login matches `requestingHost`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createAutofillSnapshot } from '../../src/core/snapshots/autofillSnapshot';
import {
  encodeSnapshot,
  sealSnapshot,
} from '../../src/core/snapshots/envelope';
import { createWidgetSnapshot } from '../../src/core/snapshots/widgetSnapshot';
import { KEY_LENGTH } from '../../src/device/crypto';
import type { SnapshotKind } from '../../src/device/extensions';
import { WIDGET_DISPLAYS } from '../../src/models/widgets';
import { buildBarcodeCards } from '../builders/buildBarcodeCards';
import { buildLogin } from '../builders/buildLogin';
import { buildPaymentCard } from '../builders/buildWalletRecords';
import { createNodeCrypto } from '../fakes/createNodeCrypto';
import domainCases from '../vectors/autofill-domains.json';

async function writeSnapshot(
  outputDirectory: string,
  kind: SnapshotKind,
  snapshot: object,
): Promise<void> {
  const crypto = createNodeCrypto();
  const key = crypto.getRandomBytes(KEY_LENGTH);
  const sealed = await sealSnapshot(
    crypto,
    kind,
    key,
    encodeSnapshot(snapshot),
  );
  const path = join(outputDirectory, kind);
  writeFileSync(`${path}.snapshot`, sealed);
  writeFileSync(`${path}.key`, key);
  writeFileSync(`${path}.json`, JSON.stringify(snapshot));
}

async function writeFixtures(outputDirectory: string): Promise<void> {
  const widgetSnapshot = await createWidgetSnapshot([
    ...WIDGET_DISPLAYS.map(display => ({
      card: buildPaymentCard({ id: display }),
      display,
    })),
    ...buildBarcodeCards().map(card => ({ card, display: 'last4' as const })),
  ]);
  const autofillSnapshot = createAutofillSnapshot(
    domainCases.map(({ id, input }) =>
      buildLogin({
        id,
        website: input.savedWebsite,
        password: `pä"ß🔑\\${id}`,
      }),
    ),
  );
  const cases = domainCases.map(({ id, input, expected }) => ({
    id,
    requestingHost: input.requestingHost,
    matches: expected.matches,
  }));

  mkdirSync(outputDirectory, { recursive: true });
  await writeSnapshot(outputDirectory, 'widgets', widgetSnapshot);
  await writeSnapshot(outputDirectory, 'autofill', autofillSnapshot);
  writeFileSync(
    join(outputDirectory, 'autofill-cases.json'),
    JSON.stringify(cases),
  );
}

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  throw new Error('outputDirectory is missing');
}
void writeFixtures(outputDirectory);
