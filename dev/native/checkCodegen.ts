// Checks that each method that React Native codegen declares is implemented on both platforms.
// Usage: tsx checkCodegen.ts CODEGEN_OUTPUT_DIRECTORY
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { reportProblems } from './reportProblems';

const outputDirectory = process.argv[2] ?? '';

function readSources(directory: string, fileNameSuffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith(fileNameSuffix))
    .map(filePath => readFileSync(path.join(directory, filePath), 'utf8'));
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(match => match[1] ?? '');
}

/** Turns each `- (void)name:(Type)a label:(Type)b` that ends in `terminator` into `name:label:`. */
function listSelectors(source: string, terminator: ';' | '{'): string[] {
  const signaturePattern = new RegExp(
    `^- ?\\([^)]*\\)([^;{]+)\\${terminator}`,
    'gm',
  );
  return listCaptures(source, signaturePattern).map(
    signature =>
      listCaptures(signature, /(\w+:)/g).join('') || signature.trim(),
  );
}

function compareMethods(
  label: string,
  declaredMethods: string[],
  definedMethods: string[],
): string[] {
  if (declaredMethods.length === 0) {
    return [`${label}: codegen declared no method in ${outputDirectory}.`];
  }
  return declaredMethods
    .filter(method => !definedMethods.includes(method))
    .map(method => `${label}: ${method} has no implementation.`);
}

function checkAndroidModule(specName: string): string[] {
  const spec = readSources(outputDirectory, `/${specName}.java`).join('\n');
  const implementation = readSources('android/app/src', '.kt').find(source =>
    source.includes(`${specName}(`),
  );
  return compareMethods(
    `Android ${specName}`,
    listCaptures(spec, /public abstract .*?(\w+)\(/g),
    listCaptures(implementation ?? '', /override fun (\w+)\(/g),
  );
}

const objcSources = readSources('ios/Tapreel', '.mm');

function checkIosModule(specName: string): string[] {
  const header = readSources(outputDirectory, `/${codegenConfig.name}.h`).join(
    '\n',
  );
  const protocol = header.match(`@protocol ${specName} [^]*?@end`)?.[0];
  const implementation = objcSources.find(source =>
    source.includes(`${specName}JSI`),
  );
  return compareMethods(
    `iOS ${specName}`,
    listSelectors(protocol ?? '', ';'),
    listSelectors(implementation ?? '', '{'),
  );
}

function checkIosClassNames(): string[] {
  const { modules, components } = codegenConfig.ios;
  const definedNames = listCaptures(
    objcSources.join('\n'),
    /@implementation (\w+)/g,
  );
  return Object.values({ ...modules, ...components })
    .filter(({ className }) => !definedNames.includes(className))
    .map(
      ({ className }) =>
        `iOS: class ${className} of codegenConfig has no implementation.`,
    );
}

const specNames = readdirSync(codegenConfig.jsSrcsDir)
  .filter(fileName => fileName.startsWith('Native'))
  .map(fileName => `${path.parse(fileName).name}Spec`);

reportProblems([
  ...specNames.flatMap(checkAndroidModule),
  ...specNames.flatMap(checkIosModule),
  ...checkIosClassNames(),
]);
