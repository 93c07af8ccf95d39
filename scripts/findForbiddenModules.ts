import path from 'node:path';

const FORBIDDEN_PATH = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

/** Returns the modulePaths that a release bundle must not contain, relative to projectRoot. */
export function findForbiddenModules(modulePaths: string[], projectRoot: string): string[] {
  return modulePaths
    .map((modulePath) => path.relative(projectRoot, modulePath).replaceAll(path.sep, '/'))
    .filter((modulePath) => FORBIDDEN_PATH.test(modulePath));
}
