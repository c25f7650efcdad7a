import path from 'node:path';
import { findFiles, readText, readXml } from './projectFiles';

export function getElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns `type/name` for each resource that the file defines. */
function getResourceIds(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return getElements(readXml(filePath).documentElement, '*').map(
      node => `${node.tagName}/${node.getAttribute('name')}`,
    );
  }
  const viewIds =
    type === 'layout' ? readText(filePath).match(/(?<=@\+)id\/\w+/g) : null;
  return [`${type}/${path.parse(filePath).name}`, ...(viewIds ?? [])];
}

/** `projectPattern` is a glob for the directories of Gradle projects. */
export function findResourceIds(projectPattern) {
  return findFiles(`${projectPattern}/src/main/res/*/*`).flatMap(
    getResourceIds,
  );
}

/** Names that start with abc_ belong to AppCompat and are left out. */
export function getXmlReferences(filePath) {
  const xml = readXml(filePath).toString();
  return xml.match(/(?<=[">]@)\w+\/(?!abc_)[\w.]+/g) ?? [];
}

/** Returns `type/name` for each `R.type.name`, apart from `android.R`. */
export function getKotlinReferences(filePath) {
  return Array.from(
    readText(filePath).matchAll(/(?<![\w.])R\.(\w+)\.(\w+)/g),
    ([, type, name]) => `${type}/${name}`,
  );
}

/** Returns the source of the top-level Kotlin class `className`, if any. */
export function findClassSource(className) {
  const nameIndex = className.lastIndexOf('.');
  const packageName = className.slice(0, nameIndex);
  const declaration = new RegExp(
    `^class ${className.slice(nameIndex + 1)}\\b`,
    'm',
  );
  return findFiles(
    `{android/app,modules/*/android}/src/main/java/${packageName.replaceAll('.', '/')}/*.kt`,
  )
    .map(readText)
    .find(source => declaration.test(source));
}
