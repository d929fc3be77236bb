// Checks that the Xcode project parses and agrees with the files on disk.
// Usage: tsx checkXcodeProject.ts FILE..., with every file under ios/.
import {
  PBXFileReference,
  PBXNativeTarget,
  PBXResourcesBuildPhase,
  PBXSourcesBuildPhase,
  PBXVariantGroup,
  XcodeProject,
} from '@bacons/xcode';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { reportProblems } from './reportProblems';

/** Captures a source or resource. A file inside an asset catalog counts as the catalog. */
const BUILD_INPUT_PATTERN =
  /^(.*?\.xcassets|.*\.(?:swift|m|mm|c|cpp|metal|storyboard|xib|xcprivacy|xcstrings|strings|stringsdict|ttf|png|json)$)/;
/** SwiftPM builds this directory by convention, without the project. */
const PACKAGE_DIRECTORY = 'ios/TapreelCore/';

function listBuildInputs(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .filter(
      phase =>
        PBXSourcesBuildPhase.is(phase) || PBXResourcesBuildPhase.is(phase),
    )
    .flatMap(phase => phase.getFileReferences())
    .flatMap((reference): unknown[] =>
      PBXVariantGroup.is(reference) ? reference.props.children : [reference],
    )
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative('.', reference.getRealPath()));
}

const project = XcodeProject.open(
  path.resolve('ios/Tapreel.xcodeproj/project.pbxproj'),
);
const projectInputs = new Set(
  project.rootObject.props.targets
    .filter(target => PBXNativeTarget.is(target))
    .flatMap(listBuildInputs),
);
const diskInputs = new Set(
  process.argv
    .slice(2)
    .filter(filePath => !filePath.startsWith(PACKAGE_DIRECTORY))
    .flatMap(filePath => BUILD_INPUT_PATTERN.exec(filePath)?.[1] ?? []),
);

reportProblems([
  ...[...diskInputs]
    .filter(filePath => !projectInputs.has(filePath))
    .map(filePath => `${filePath} belongs to no target.`),
  ...[...projectInputs]
    .filter(filePath => !existsSync(filePath))
    .map(filePath => `${filePath} belongs to a target but does not exist.`),
]);
