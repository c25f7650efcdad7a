import { TAB_NAMES } from '../support/Phone';
import type { Scene } from '../support/scene';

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
