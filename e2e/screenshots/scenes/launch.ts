import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'launch-fresh-install' },
  { name: 'launch-database-error', query: 'fail=open' },
  { name: 'launch-overfull', query: 'demo=overfull' },
  {
    name: 'launch-squad-tab',
    query: 'demo=season',
    async steps(page) {
      await page.getByRole('tab', { name: 'Squad' }).click();
    },
  },
];
