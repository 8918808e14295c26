import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {homedir} from 'node:os';
import {delimiter, join} from 'node:path';
import {chromium} from '@playwright/test';
import {installFromApt} from './apt';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MAC_APPS = [
  'Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'Applications/Chromium.app/Contents/MacOS/Chromium',
];
const WINDOWS_APPS = [
  'Google/Chrome/Application/chrome.exe',
  'Chromium/Application/chrome.exe',
];

const existing = (folders: (string | undefined)[], names: string[]) =>
  folders
    .flatMap(folder => (folder ? names.map(name => join(folder, name)) : []))
    .filter(path => existsSync(path));

const onPath = (commands: string[]) =>
  existing(process.env.PATH?.split(delimiter) ?? [], commands);

// Ubuntu's `chromium-browser` may be a script that only says to install a snap.
const starts = (path: string) => spawnSync(path, ['--version']).status === 0;

function installedBrowser(): string | undefined {
  const {env} = process;
  return [
    ...onPath(COMMANDS).filter(starts),
    ...existing(['/', homedir()], MAC_APPS),
    ...existing(
      [env.PROGRAMFILES, env['PROGRAMFILES(X86)'], env.LOCALAPPDATA],
      WINDOWS_APPS,
    ),
    chromium.executablePath(),
  ].find(path => existsSync(path));
}

function browserFromApt() {
  installFromApt('chromium', 'fonts-liberation');
  return installedBrowser();
}

function browserFromPlaywright() {
  const cli = require.resolve('@playwright/test/cli');
  spawnSync(process.execPath, [cli, 'install', '--no-shell', 'chromium'], {
    stdio: 'inherit',
  });
  return installedBrowser();
}

/** The path of Chromium or Chrome. Installs one if there is none, or throws. */
export function findChromium(): string {
  const path =
    process.env.CHROME_PATH ||
    (installedBrowser() ?? browserFromApt() ?? browserFromPlaywright());
  if (!path) {
    throw new Error(
      'No Chromium or Chrome was found, and none could be installed. Install one, or set CHROME_PATH.',
    );
  }
  if (!existsSync(path)) {
    throw new Error(`CHROME_PATH names ${path}, which does not exist.`);
  }
  return path;
}
