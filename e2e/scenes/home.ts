import type { Scene } from '../support/scene';

const TAB_NAMES = [
  'Wallet',
  'Logins',
  'Documents',
  'Notes',
  'Settings',
] as const;

export const scenes: Scene[] = (['sample', 'empty'] as const).map(vault => ({
  name: vault,
  vault,
  async run(phone, capture) {
    for (const tabName of TAB_NAMES) {
      await phone.openTab(tabName);
      await capture(`${vault}-${tabName.toLowerCase()}`);
    }
  },
}));
