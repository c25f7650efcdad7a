import { encryptVaultFile } from '../../src/core/import/encryptSource';
import type { DirectoryItem } from '../../src/models/files';
import { getPaletteIndex, type Palette } from '../../src/styles/palettes';
import { fileSystem, writeTemporaryFile } from '../standIns/fileSystem';
import { clock } from '../standIns/system';
import { thumbnailer } from '../standIns/thumbnailer';
import { createPdf } from './createPdf';
import { createSampleRecordBase } from './createSampleRecordBase';
import { drawLandscape } from './drawImages';
import type { SampleRecordFactory } from './types';

const PAGE_COUNT = 3;
const FAVOURITE_NAMES = ['Lease.pdf', 'Insurance'];

const DIRECTORIES: {
  name: string;
  parentName?: string;
  icon: string;
  paletteName: Palette['name'];
  fileNames: string[];
}[] = [
  {
    name: 'Home',
    icon: 'home',
    paletteName: 'amber',
    fileNames: ['Lease.pdf', 'Garden.jpg', 'Warranty.pdf', 'Inventory.pdf'],
  },
  {
    name: 'Insurance',
    parentName: 'Home',
    icon: 'shield',
    paletteName: 'teal',
    fileNames: ['Contents policy.pdf'],
  },
  {
    name: 'Receipts',
    parentName: 'Home',
    icon: 'receipt',
    paletteName: 'coral',
    fileNames: [],
  },
  {
    name: 'Finance',
    icon: 'finance',
    paletteName: 'cobalt',
    fileNames: ['Tax return.pdf', 'Pension.pdf'],
  },
  {
    name: 'Travel',
    icon: 'airplane',
    paletteName: 'mint',
    fileNames: ['Itinerary.pdf'],
  },
];

const getId = (name: string) => `sample-${name}`;

function createBase(name: string, palette: number) {
  const favourite = FAVOURITE_NAMES.includes(name);
  return { ...createSampleRecordBase(getId(name), palette, 20), favourite };
}

export const createSampleFileRecords: SampleRecordFactory = async session => {
  const items: DirectoryItem[] = [];
  for (const directory of DIRECTORIES) {
    items.push({
      ...createBase(directory.name, getPaletteIndex(directory.paletteName)),
      type: 'directory',
      name: directory.name,
      icon: directory.icon,
      parentId: directory.parentName ? getId(directory.parentName) : null,
    });
    for (const name of directory.fileNames) {
      const path = await writeTemporaryFile(
        name.endsWith('.pdf')
          ? createPdf(name.replace('.pdf', ''), PAGE_COUNT)
          : drawLandscape(),
      );
      const fields = await encryptVaultFile(
        { clock, fileSystem, thumbnailer },
        session.files,
        { name, path },
        () => undefined,
      );
      await fileSystem.remove(path);
      items.push({
        ...createBase(name, 0),
        ...fields,
        type: 'file',
        directoryId: getId(directory.name),
      });
    }
  }
  return items;
};
