import { parse } from '@bacons/xcode/json';
import path from 'node:path';
import { captures, filesLike, unless, type Check, type Tree } from './tree.mts';

export const PROJECT_FILE = 'ios/PhotoHandoverLock.xcodeproj/project.pbxproj';
const APP = 'PhotoHandoverLock';
/** A file belongs to the target whose folder it is in; the control's intent also to the app. */
const ALSO_IN_APP = 'ChooseControl/ChoosePhotosIntent.swift';

interface Part {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  buildPhases?: string[];
  dependencies?: string[];
  target?: string;
  productReference?: string;
  dstSubfolderSpec?: number;
}

function problemsIn(tree: Tree): string[] {
  const text = tree.read(PROJECT_FILE);
  const objects = parse(text).objects as unknown as Partial<Record<string, Part>>;
  const parts = Object.entries(objects).flatMap(([id, part]) => (part ? [{ id, ...part }] : []));
  const at = (ids: string[] = []) => ids.flatMap((id) => objects[id] ?? []);
  const targets = parts.filter(({ isa }) => isa === 'PBXNativeTarget');
  const app = targets.find(({ name }) => name === APP);
  const refsIn = (phases: Part[]) =>
    at(phases.flatMap(({ files = [] }) => files)).map(({ fileRef = '' }) => fileRef);
  const embedded = refsIn(
    at(app?.buildPhases).filter(({ dstSubfolderSpec }) => dstSubfolderSpec === 13),
  );
  const members = filesLike(tree, /^ios\/.*\.(swift|xcprivacy)$/).map((file) =>
    file.slice('ios/'.length),
  );
  const onDisk = parts.flatMap(({ isa, path: file = '', sourceTree }) =>
    isa === 'PBXFileReference' && sourceTree === '<group>' && file.includes('/')
      ? path.join('ios', file)
      : [],
  );

  return [
    ...captures(text, /\b([0-9A-F]{24})\b/g).flatMap((id) =>
      unless(objects[id], `Dangling reference ${id}`),
    ),
    ...[
      ...onDisk,
      ...captures(text, /(?:INFOPLIST_FILE|ENTITLEMENTS) = "?([^";]+)/g).map(
        (file) => `ios/${file}`,
      ),
    ].flatMap((file) =>
      unless(
        tree.files.some((other) => other === file || other.startsWith(`${file}/`)),
        `${file} does not exist`,
      ),
    ),
    ...unless(targets.length === 3, 'There should be the app and two extensions'),
    ...targets.flatMap(({ id, name = '', buildPhases, productReference = '' }) => {
      const built = at(refsIn(at(buildPhases))).map((file) => file.path);
      const isDependency = at(app?.dependencies).some(({ target }) => target === id);
      return [
        ...members.flatMap((file) => {
          const belongs = file.startsWith(`${name}/`) || (name === APP && file === ALSO_IN_APP);
          return unless(
            built.includes(file) === belongs,
            `${file} is wrongly ${belongs ? 'missing from' : 'in'} ${name}`,
          );
        }),
        ...unless(
          name === APP || (isDependency && embedded.includes(productReference)),
          `${name} is not embedded`,
        ),
      ];
    }),
  ];
}

export const xcodeCheck: Check = {
  name: 'The Xcode project is whole, with every file in the right targets',
  run: problemsIn,
  mistakes: [
    [PROJECT_FILE, /fileRef = [0-9A-F]{24}/, `fileRef = ${'A'.repeat(24)}`],
    [PROJECT_FILE, /^\s+[0-9A-F]{24} \/\* ChoosePhotosIntent\.swift in Sources \*\/,$/m, ''],
    [PROJECT_FILE, 'dstSubfolderSpec = 13', 'dstSubfolderSpec = 7'],
    [PROJECT_FILE, 'ShareExtension/Info.plist', 'ShareExtension/Gone.plist'],
  ],
};
