// Reads the project's files and runs React Native's command line on them.

import {XMLParser} from 'fast-xml-parser';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const inProject = (...parts: string[]) => path.resolve(ROOT, ...parts);

export const exists = (...parts: string[]) =>
  fs.existsSync(inProject(...parts));

export const readText = (...parts: string[]) =>
  fs.readFileSync(inProject(...parts), 'utf8');

export const readJson = (...parts: string[]) => JSON.parse(readText(...parts));

/** Every file under a folder, relative to it. */
export function filesUnder(folder: string): string[] {
  return fs
    .readdirSync(inProject(folder), {recursive: true, encoding: 'utf8'})
    .filter(file => fs.statSync(inProject(folder, file)).isFile());
}

/** Attributes are under `$`, and child elements are listed under their tag. */
export type XmlElement = {$: Record<string, string>} & Record<
  string,
  XmlElement[]
>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Throws unless the file is well formed. */
export function readXml(...parts: string[]): XmlElement {
  return xmlParser.parse(readText(...parts), true);
}

export function reactNative(...args: string[]): string {
  const cli = inProject('node_modules/react-native/cli.js');
  // Babel would take Jest's NODE_ENV for a test build.
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    JEST_WORKER_ID: undefined,
  };
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: ROOT,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export const APP_NAME: string = readJson('app.json').name;
export const VERSION: string = readJson('package.json').version;

/** The dependencies that hold native code, React Native aside. */
export const NATIVE_LIBRARIES = Object.keys(
  readJson('package.json').dependencies,
).filter(name => exists('node_modules', name, 'android'));
