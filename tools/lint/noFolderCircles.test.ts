import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Linter } from 'eslint';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { noFolderCircles } from './noFolderCircles';

const config = {
  files: ['**/*.ts'],
  plugins: { local: { rules: { noFolderCircles } } },
  rules: { 'local/noFolderCircles': 'error' },
};

/** Writes the files under `src`, and gives the messages for the first. */
function lintFirst(files) {
  const root = temporaryDirectory('lint');
  const written = Object.entries(files).map(([name, source]) => {
    const path = join(root, 'src', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, source);
    return { path, source };
  });
  const [{ path, source }] = written;
  const messages = new Linter({ cwd: root }).verify(source, config, path);
  removeDirectory(root);
  return messages.map(({ line, message }) => `${line}: ${message}`);
}

test('two folders may not import each other, even through other files and for a type', () => {
  expect(
    lintFirst({
      'store/a/one.ts': "import 'react';\nimport '../b/one';",
      'store/a/two.ts': '',
      'store/b/one.ts': '',
      'store/b/two.ts': "import type { Two } from '../a/two';",
    }),
  ).toEqual(['2: Folders import each other: src/store/a → src/store/b → src/store/a.']);
});

test('a longer circle is found through inner folders, an index and any kind of import', () => {
  expect(
    lintFirst({
      'a/inner/one.ts': "export * from '../../b';",
      'b/index.ts': "const load = () => import('../c/inner/one');",
      'c/inner/one.ts': '',
      'c/two.tsx': "import '../a/inner/one';",
    }),
  ).toEqual(['1: Folders import each other: src/a → src/b → src/c → src/a.']);
});

test("a parent's own files and tests close no circle", () => {
  expect(
    lintFirst({
      'store/a/one.ts': "import '../types';\nimport '../b/one';",
      'store/types.ts': "import './a/one';",
      'store/b/one.ts': "import '../types';",
      'store/b/one.test.ts': "import '../a/one';",
    }),
  ).toEqual([]);
});
