import { domainToASCII } from 'node:url';

import { buildLogin, buildTotp } from '../../../test/builders/buildLogin';
import domainCases from '../../../test/vectors/autofill-domains.json';
import { createAutofillSnapshot } from './autofillSnapshot';
import { createMatchRules } from './matchRules';

/** The native comparison of docs/extensions.md, "Matching a host". */
function matchesHost(savedWebsite: string, requestingHost: string) {
  const trimmedHost = requestingHost
    .trim()
    .toLowerCase()
    .replace(/\.$/, '')
    .replace(/^\[(.*)\]$/, '$1');
  const host = /[\u0080-\uffff]/.test(trimmedHost)
    ? domainToASCII(trimmedHost)
    : trimmedHost;
  return createMatchRules(savedWebsite).some(
    rule =>
      host === rule.host ||
      (rule.includesSubdomains && host.endsWith(`.${rule.host}`)),
  );
}

describe('match rules', () => {
  for (const { id, description, input, expected } of domainCases) {
    test(`${id}: ${description}`, () => {
      expect(matchesHost(input.savedWebsite, input.requestingHost)).toBe(
        expected.matches,
      );
    });
  }

  test.each([
    ['HTTPS://WWW.EXAMPLE.COM.', 'example.com'],
    ['\u200eexample.com\u00a0\n', 'example.com'],
    ['ｅｘａｍｐｌｅ．ｃｏｍ', 'example.com'],
    ['example。com', 'example.com'],
    ['//example.com/login', 'example.com'],
    ['example.com?next=https://other.example', 'example.com'],
    ['example.com/go/https://other.example', 'example.com'],
    ['https://alex:secret@example.com', 'example.com'],
    ['my_host.example.com', 'example.com'],
    ['BÜCHER.example', 'www.xn--bcher-kva.example'],
    ['bu\u0308cher.example', 'xn--bcher-kva.example'],
    ['straße.example', 'xn--strae-oqa.example'],
    ['почта.пример.рф', 'xn--e1afmkfd.xn--p1ai'],
    ['http://[2001:DB8::1]:8080/', '[2001:db8::1]'],
    ['https://example.com,', 'example.com'],
    ['<https://example.com>', 'example.com'],
    ['(example.com).', 'example.com'],
    ['“example.com”', 'example.com'],
    ['example.com (work)', 'example.com'],
    ['Website: example.com', 'example.com'],
    ['http://nas:5000 (at home)', 'nas'],
    ['*.example.com', 'mail.example.com'],
    ['https://*.example.com/*', 'example.com'],
    ['alex@mail.example at example.com', 'example.com'],
    ['localhost:3000', 'localhost'],
    ['amazonaws.com', 'www.amazonaws.com'],
    ['login.salesforce.com', 'login.salesforce.com'],
  ])('%j matches %s', (savedWebsite, requestingHost) => {
    expect(matchesHost(savedWebsite, requestingHost)).toBe(true);
  });

  test.each([
    ['https://other.example/@example.com/', 'example.com'],
    ['https://example.com@other.example', 'example.com'],
    ['https://other.example\\@example.com', 'example.com'],
    ['https://other.example#@example.com', 'example.com'],
    ['straße.example', 'strasse.example'],
    ['first.公司.cn', 'second.xn--55qx5d.cn'],
    ['alex@example.com', 'example.com'],
    ['mailto:alex@example.com', 'example.com'],
    ['Example Bank', 'example'],
    ['*.github.io', 'alice.github.io'],
    ['co.uk', 'example.co.uk'],
    ['nas', 'files.nas'],
    ['192.168.0.1', 'example.192.168.0.1'],
    ['amazonaws.com', 'bucket.s3.amazonaws.com'],
    ['login.windows.net', 'tenant.blob.core.windows.net'],
    ['android://hash@com.example.app/', 'example.app'],
  ])('%j does not match %s', (savedWebsite, requestingHost) => {
    expect(matchesHost(savedWebsite, requestingHost)).toBe(false);
  });
});

describe('the AutoFill snapshot', () => {
  test('holds no note, custom field or one-time code', () => {
    const login = buildLogin({
      notes: 'Recovery phrase',
      totp: buildTotp(),
      customFields: [{ label: 'PIN', value: '9182', hidden: true }],
    });
    expect(createAutofillSnapshot([login]).logins).toEqual([
      {
        id: login.id,
        title: 'Mail',
        subtitle: login.username,
        initial: 'M',
        colors: { start: '#FBD468', end: '#F0B021', text: '#0D0D0D' },
        username: login.username,
        password: login.password,
        rules: [{ host: 'example.com', includesSubdomains: true }],
      },
    ]);
  });

  test('omits a login that has nothing to fill', () => {
    const login = buildLogin({ username: '', password: '', totp: buildTotp() });
    expect(createAutofillSnapshot([login]).logins).toEqual([]);
  });

  test('lists pinned logins first, then by title', () => {
    const { logins } = createAutofillSnapshot([
      buildLogin({ title: 'Shop' }),
      buildLogin({ title: 'bank' }),
      buildLogin({ title: 'Work', pinned: true }),
    ]);
    expect(logins.map(({ title }) => title)).toEqual(['Work', 'bank', 'Shop']);
  });
});
