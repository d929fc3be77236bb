// Writes assets/licenses.json, which Settings shows, from the font and the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

/** Drops rules and joins the lines of each paragraph, since license files are wrapped for a terminal. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/[-=]{4,}/g, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

const packageLicenses = Object.keys(dependencies).map(name => {
  const directory = `node_modules/${name}`;
  const manifest = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  ) as { license: string };
  const fileName = readdirSync(directory).find(candidate =>
    /^licen[cs]e/i.test(candidate),
  );
  return {
    name,
    spdxId: manifest.license,
    text: fileName
      ? readLicenseText(`${directory}/${fileName}`)
      : manifest.license,
  };
});

const fontLicense = {
  name: 'Inter',
  spdxId: 'OFL-1.1',
  text: readLicenseText('assets/fonts/OFL.txt'),
};

writeFileSync(
  'assets/licenses.json',
  `${JSON.stringify([fontLicense, ...packageLicenses], null, 2)}\n`,
);
