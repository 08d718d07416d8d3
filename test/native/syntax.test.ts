/** @jest-environment node */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles, readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser wraps unexpected text in an ERROR node, and inserts a missing token with no text. */
function findSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

describe.each([
  { language: 'swift', extension: '.swift', appDirectory: 'ios', keyword: 'func' },
  { language: 'kotlin', extension: '.kt', appDirectory: 'android', keyword: 'fun' },
])('$language', ({ language, extension, appDirectory, keyword }) => {
  const filePaths = [...listFiles(appDirectory, extension), ...listFiles('modules', extension)];

  test.each(filePaths)('%s has no syntax error', (filePath) => {
    expect(findSyntaxErrors(parse(language, readText(filePath)).root())).toEqual([]);
  });

  test('findSyntaxErrors reports an unclosed block', () => {
    const root = parse(language, `${keyword} run() { print(1)\n`).root();
    expect(findSyntaxErrors(root)).not.toEqual([]);
  });
});
