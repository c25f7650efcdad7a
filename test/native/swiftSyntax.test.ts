import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { findFiles, readText } from './projectFiles';

registerDynamicLanguage({ swift });

// The parser recovers from a missing token by inserting a zero-width node.
function findSyntaxErrors(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [`line ${start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

const checkSyntax = source => findSyntaxErrors(parse('swift', source).root());

test.each(findFiles('{ios,modules}/**/*.swift'))('%s parses', filePath => {
  expect(checkSyntax(readText(filePath))).toEqual([]);
});

test.each([
  ['an unexpected token', 'let count = = 1'],
  ['a missing parenthesis', 'func run() { print("a" }'],
  ['a missing brace', 'class Vault { func open() {}'],
])('the check reports %s', (_description, source) => {
  expect(checkSyntax(source)).not.toEqual([]);
});
