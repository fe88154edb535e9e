import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';

describe.each([
  ['swift', '.swift'],
  ['kotlin', '.kt'],
])('%s', (languageName, extension) => {
  const filePaths = readdirSync('modules', { recursive: true }).filter((filePath) =>
    filePath.endsWith(extension),
  );
  let parser;

  beforeAll(async () => {
    await Parser.init();
    parser = new Parser();
    parser.setLanguage(
      await Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`),
    );
  }, 60_000);

  it('reports a syntax error', () => {
    expect(parser.parse('class Broken { ( }').rootNode.hasError).toBe(true);
  });

  it.each(filePaths)('parses %s', (filePath) => {
    const source = readFileSync(path.join('modules', filePath), 'utf8');
    expect(parser.parse(source).rootNode.hasError).toBe(false);
  });
});
