import plist from '@expo/plist';
import { DOMParser } from '@xmldom/xmldom';
import glob from 'fast-glob';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

export function readText(filePath: string) {
  return readFileSync(path.resolve(projectRoot, filePath), 'utf8');
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

export function readXml(filePath: string) {
  const errorHandler = (_level: string, message: unknown) => {
    throw new Error(`${filePath} is not well-formed XML: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(
    readText(filePath),
    'text/xml',
  );
}

/** Returns paths relative to the project root, without build output. */
export function findFiles(pattern: string) {
  return glob
    .sync(pattern, {
      cwd: projectRoot,
      ignore: ['**/{build,.build,.cxx,.gradle,Pods,DerivedData}/**'],
    })
    .sort();
}

export const appConfig = JSON.parse(readText('app.json')).expo;
export const packageManifest = JSON.parse(readText('package.json'));
