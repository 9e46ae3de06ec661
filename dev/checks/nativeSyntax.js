// Parses every Swift and Kotlin file of the app's own native modules. It finds slips of syntax
// only: names and types are checked by the first build with the phone SDKs.
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {Language, Parser} from 'web-tree-sitter';

const GRAMMARS = {'.swift': 'swift', '.kt': 'kotlin'};
const folder =
  process.argv[2] ?? path.join(import.meta.dirname, '../../Application/Mobile/modules');

function faultsIn(node) {
  if (node.isError || node.isMissing) return [node];
  if (!node.hasError) return [];
  const inner = node.children.flatMap(faultsIn);
  return inner.length > 0 ? inner : [node];
}

await Parser.init();
for (const [extension, grammar] of Object.entries(GRAMMARS)) {
  const wasm = createRequire(import.meta.url).resolve(
    `tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
  );
  const parser = new Parser().setLanguage(await Language.load(wasm));
  const files = readdirSync(folder, {recursive: true}).filter(file => file.endsWith(extension));
  const faults = files.flatMap(file =>
    faultsIn(parser.parse(readFileSync(path.join(folder, file), 'utf8')).rootNode).map(node => {
      const problem = node.isMissing
        ? `missing ${node.type}`
        : `cannot parse "${node.text.split('\n')[0]}"`;
      return `${file}:${node.startPosition.row + 1}:${node.startPosition.column + 1} ${problem}`;
    }),
  );
  console.log(
    [`${grammar}: ${files.length} files, ${faults.length} faults`, ...faults].join('\n  '),
  );
  if (faults.length > 0 || files.length === 0) process.exitCode = 1;
}
