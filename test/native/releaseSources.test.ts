import { findNonReleaseSources } from '../../scripts/releaseSources';

test.each(['/dev/passcodes.ts', '/test/fakes/clock.ts', '/src/App.test.tsx'])(
  'reports %s in a release bundle',
  source => {
    expect(findNonReleaseSources(['/index.ts', source])).toEqual([source]);
  },
);

test.each(['/src/device/clock.ts', '/node_modules/expo/src/dev/index.ts'])(
  'accepts %s in a release bundle',
  source => {
    expect(findNonReleaseSources(['/index.ts', source])).toEqual([]);
  },
);

test('rejects sources that are not relative to the project root', () => {
  expect(() => findNonReleaseSources(['/home/clasp/index.ts'])).toThrow(
    'sources has no /index.ts',
  );
});
