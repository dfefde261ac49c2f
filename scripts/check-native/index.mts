// Checks the native code as far as it can be without either phone SDK. Nothing here compiles against one.
import { bridgeChecks } from './bridge.mts';
import { settingsChecks } from './settings.mts';
import { syntaxChecks } from './syntax.mts';
import { projectTree, withMistake } from './tree.mts';
import { xcodeCheck } from './xcode.mts';

const tree = projectTree();

for (const check of [xcodeCheck, ...settingsChecks, ...bridgeChecks, ...syntaxChecks]) {
  const missed = check.mistakes.filter(
    (mistake) => check.run(withMistake(tree, mistake)).length === 0,
  );
  const problems = [
    ...check.run(tree),
    ...missed.map(([file, from]) => `It misses a seeded mistake: ${String(from)} in ${file}`),
  ];
  console.log(
    `${problems.length > 0 ? '✗' : '✓'} ${check.name} (seeded mistakes caught: ${check.mistakes.length - missed.length})`,
  );
  for (const problem of new Set(problems)) console.log(`    ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
