import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import ts from 'typescript';
import { captures, unless, type Check, type Tree } from './tree.mts';

const FACE = 'modules/handover/index.ts';
const SWIFT = 'modules/handover/ios/HandoverModule.swift';
const KOTLIN =
  'modules/handover/android/src/main/java/app/photohandoverlock/handover/HandoverModule.kt';
const CONFIG = 'modules/handover/expo-module.config.json';

/** What TypeScript may call: the compiler holds every caller to these interfaces. */
function declared(tree: Tree): string[] {
  const source = ts.createSourceFile(FACE, tree.read(FACE), ts.ScriptTarget.Latest, true);
  return source.statements
    .filter(ts.isInterfaceDeclaration)
    .flatMap(({ name: { text: owner }, members }) =>
      members.flatMap((member) => {
        const name = member.name?.getText() ?? '';
        if (owner === 'HandoverEvents') return `event ${name}`;
        if (owner === 'ClipViewProps') return `${name.startsWith('on') ? 'event' : 'prop'} ${name}`;
        if (!ts.isMethodSignature(member) || name === 'addListener') return [];
        const kind = member.type?.getText().startsWith('Promise') ? 'AsyncFunction' : 'Function';
        return `${kind} ${name} with ${member.parameters.length} arguments`;
      }),
    );
}

function defined(code: string): string[] {
  const functions = [
    ...code.matchAll(/\b((?:Async)?Function)(?:<.*>)?\("(\w+)"\)[^{]*\{(.*)/g),
  ].map(([, kind, name, head = '']) => {
    const parameters = captures(head.split(/ in\b|->/)[0] ?? '', /\w: ([\w[])/g).length;
    return `${kind ?? ''} ${name ?? ''} with ${parameters - Number(head.includes(': Promise'))} arguments`;
  });
  const events = captures(captures(code, /Events\((.*)\)/g).join(), /"(\w+)"/g).map(
    (name) => `event ${name}`,
  );
  return [
    ...functions,
    ...events,
    ...captures(code, /Prop\("(\w+)"/g).map((name) => `prop ${name}`),
  ];
}

const listings = new Map<string, string>();

function autolinking(command: string): string {
  const listing =
    listings.get(command) ??
    execSync(`npx expo-modules-autolinking ${command} --json`, { encoding: 'utf8' });
  listings.set(command, listing);
  return listing;
}

function linkingProblems(tree: Tree): string[] {
  const { dependencies } = JSON.parse(tree.read('package.json')) as { dependencies: object };
  const isNative = (name: string, folder: string) =>
    name !== 'react-native' && existsSync(`node_modules/${name}/${folder}`);
  const classes = captures(tree.read(CONFIG), /"([\w.]*Module)"/g);
  return [
    ['apple', 'ios', 'ios'],
    ['android', 'android', 'android/build.gradle'],
  ].flatMap(([expoName = '', name = '', marker = ''], index) => {
    const found =
      autolinking(`resolve --platform ${expoName}`) +
      autolinking(`react-native-config --platform ${name}`);
    // burnt's Android toast is JavaScript alone.
    const wanted = Object.keys(dependencies).filter(
      (one) => isNative(one, marker) && `${one} ${name}` !== 'burnt android',
    );
    return [...wanted.map((one) => `"${one}"`), `${classes[index] ?? 'our module'}"`].flatMap(
      (one) => unless(found.includes(one), `Autolinking does not find ${one} for ${name}`),
    );
  });
}

export const bridgeChecks: Check[] = [
  {
    name: 'Each function, event and prop that TypeScript uses exists in Swift and in Kotlin',
    run: (tree) =>
      [SWIFT, KOTLIN].flatMap((file) => {
        const present = defined(tree.read(file));
        return declared(tree).flatMap((member) =>
          unless(present.includes(member), `${file} lacks ${member}`),
        );
      }),
    mistakes: [
      [SWIFT, '"copyAsset"', '"copyFile"'],
      [KOTLIN, 'offset: Double, ', ''],
      [KOTLIN, 'Prop("clip")', 'Prop("source")'],
      [SWIFT, 'Events("onEnd")', 'Events("onDone")'],
    ],
  },
  {
    name: 'Autolinking finds every native module',
    run: linkingProblems,
    mistakes: [[CONFIG, 'handover.HandoverModule', 'handover.OtherModule']],
  },
];
