import { globSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import type { Rule } from 'eslint';
import { preProcessFile } from 'typescript';

/** For each folder, the folders beside it that its files import, at any depth. */
type FolderGraph = Map<string, Set<string>>;

/** One reading serves many files of a run, and an editor still sees changes soon. */
const GRAPH_LIFETIME_MS = 10_000;

let known: { root: string; graph: FolderGraph; readAt: number } | undefined;

/**
 * The imports of a file that lead from one folder into another beside it. A file that stands
 * directly in their parent belongs to neither.
 */
function crossingsOf(file: string, source: string, isFolder: (path: string) => boolean) {
  const own = dirname(file).split(sep);
  return preProcessFile(source).importedFiles.flatMap(({ fileName, pos }) => {
    if (!fileName.startsWith('.')) return [];
    const target = join(dirname(file), fileName).split(sep);
    const fork = own.findIndex((name, depth) => name !== target[depth]);
    if (fork < 0 || fork >= target.length) return [];
    const [from, to] = [own.slice(0, fork + 1).join(sep), target.slice(0, fork + 1).join(sep)];
    return isFolder(to) ? [{ from, to, pos }] : [];
  });
}

function readGraph(root: string): FolderGraph {
  const files = globSync('src/**/*.{ts,tsx}', { cwd: root, exclude: ['**/*.test.*'] });
  const graph: FolderGraph = new Map();
  for (const file of files) {
    for (let folder = dirname(file); folder !== '.'; folder = dirname(folder))
      graph.set(folder, new Set());
  }
  for (const file of files) {
    const source = readFileSync(join(root, file), 'utf8');
    for (const { from, to } of crossingsOf(file, source, (path) => graph.has(path)))
      graph.get(from)?.add(to);
  }
  return graph;
}

function graphOf(root: string): FolderGraph {
  if (known?.root !== root || Date.now() - known.readAt > GRAPH_LIFETIME_MS)
    known = { root, graph: readGraph(root), readAt: Date.now() };
  return known.graph;
}

function shortestRoute(graph: FolderGraph, start: string, end: string): string[] | undefined {
  const routes = new Map([[start, [start]]]);
  for (const [folder, route] of routes) {
    for (const next of graph.get(folder) ?? [])
      if (!routes.has(next)) routes.set(next, [...route, next]);
  }
  return routes.get(end);
}

/** Reports each import, also of a type, that is part of a circle between folders under `src`. */
export const noFolderCircles: Rule.RuleModule = {
  meta: { type: 'problem', messages: { circle: 'Folders import each other: {{circle}}.' } },
  create: (context) => ({
    Program() {
      const { cwd, filename, sourceCode } = context;
      const graph = graphOf(cwd);
      const file = relative(cwd, filename);
      const crossings = crossingsOf(file, sourceCode.text, (path) => graph.has(path));
      for (const { from, to, pos } of crossings) {
        const wayBack = shortestRoute(graph, to, from);
        if (!wayBack) continue;
        context.report({
          loc: sourceCode.getLocFromIndex(pos),
          messageId: 'circle',
          data: { circle: [from, ...wayBack].join(' → ') },
        });
      }
    },
  }),
};
