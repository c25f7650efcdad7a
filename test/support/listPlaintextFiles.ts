import { existsSync, readdirSync } from 'node:fs';

/** Lists the copies that the pickers and previews have left on the disk. */
export function listPlaintextFiles(services: { rootDirectory: string }) {
  return ['cache', 'temporary']
    .map(name => `${services.rootDirectory}/${name}`)
    .filter(directory => existsSync(directory))
    .flatMap(directory => readdirSync(directory));
}
