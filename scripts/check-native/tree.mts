import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** The project's files as a check sees them, which lets a mistake be seeded without touching the disk. */
export interface Tree {
  files: string[];
  read(file: string): string;
}

/** Replaces text in one file. */
export type Mistake = [file: string, from: string | RegExp, to: string];

export interface Check {
  name: string;
  /** The problems found. */
  run(tree: Tree): string[];
  /** Each must make the check fail. */
  mistakes: Mistake[];
}

export function projectTree(): Tree {
  const listing = execFileSync('git', ['ls-files', '-co', '--exclude-standard'], {
    encoding: 'utf8',
  });
  const files = listing.split('\n').filter((file) => existsSync(file));
  return { files, read: (file) => readFileSync(file, 'utf8') };
}

export function withMistake(tree: Tree, [target, from, to]: Mistake): Tree {
  const spoiled = tree.read(target).replace(from, () => to);
  if (spoiled === tree.read(target))
    throw new Error(`The seeded mistake no longer fits ${target}.`);
  return { files: tree.files, read: (file) => (file === target ? spoiled : tree.read(file)) };
}

export const filesLike = (tree: Tree, pattern: RegExp) =>
  tree.files.filter((file) => pattern.test(file));
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, first = '']) => first);
export const unless = (holds: unknown, problem: string): string[] => (holds ? [] : [problem]);
