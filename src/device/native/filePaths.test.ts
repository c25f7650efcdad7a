import { toFilePath } from './filePaths';

describe('toFilePath', () => {
  test('decodes spaces, reserved characters and accents', () => {
    expect(toFilePath('file:///tmp/Visa%20%231%20%C3%A9.pdf')).toBe(
      '/tmp/Visa #1 é.pdf',
    );
  });

  test('decodes a percent sign only once', () => {
    expect(toFilePath('file:///tmp/100%2520.pdf')).toBe('/tmp/100%20.pdf');
  });

  test.each(['content://media/1', 'file://host/a', '/tmp/a', ''])(
    'rejects %p',
    uri => {
      expect(() => toFilePath(uri)).toThrow('file:///');
    },
  );
});
