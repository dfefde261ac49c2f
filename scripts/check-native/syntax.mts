import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { linter, swift, type Tool } from './tools.mts';
import { filesLike, unless, type Check, type Tree } from './tree.mts';

const STYLE_FILES = ['.editorconfig', '.swift-format'];

function runOn(tree: Tree, pattern: RegExp, tool: Tool, command: string): string[] {
  const files = filesLike(tree, pattern);
  mkdirSync(tool.workspace, { recursive: true });
  const folder = mkdtempSync(path.join(tool.workspace, 'check-'));
  for (const file of [...files, ...STYLE_FILES]) {
    mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
    writeFileSync(path.join(folder, file), tree.read(file));
  }
  const [program = '', ...options] = tool.commandFor(folder, `${command} ${files.join(' ')}`);
  const { status, stdout, stderr } = spawnSync(program, options, { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return unless(status === 0, stdout + stderr);
}

const picker = 'modules/handover/ios/Picker.swift';
const activity = 'android/app/src/main/java/app/photohandoverlock/MainActivity.kt';

export const syntaxChecks: Check[] = [
  {
    name: 'Swift parses',
    run: (tree) => runOn(tree, /\.swift$/, swift(), 'swiftc -parse'),
    mistakes: [[picker, 'func cancel() {', 'func cancel( {']],
  },
  {
    name: 'Swift lints',
    run: (tree) => runOn(tree, /\.swift$/, swift(), 'swift format lint --strict'),
    mistakes: [[picker, 'func cancel()', 'func Cancel()']],
  },
  {
    name: 'Kotlin parses and lints',
    run: (tree) => runOn(tree, /\.kt$/, linter('ktlint'), 'ktlint --relative'),
    mistakes: [
      [activity, 'offerShortcut() {', 'offerShortcut( {'],
      [activity, 'android.os.Bundle', 'android.os.*'],
    ],
  },
  {
    name: 'The workflow passes actionlint',
    run: (tree) => runOn(tree, /^\.github\/workflows\//, linter('actionlint'), 'actionlint'),
    mistakes: [['.github/workflows/phones.yml', 'runs-on', 'run-on']],
  },
];
