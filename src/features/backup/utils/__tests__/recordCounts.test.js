import { ALL_STORES } from '@/shell/stores';

import { COUNTED_STORES } from '../../constants/countedStores';
import { listRecordCounts } from '../recordCounts';

it('adds up the stores that have no label in one row', () => {
  const recordCounts = listRecordCounts({ mealEntries: [{}, {}], profile: [{}], sleepEntries: [{}, {}] });

  expect(recordCounts.filter((row) => row.count > 0)).toMatchObject([
    { label: 'Meals', count: 2 },
    { label: 'Settings and more', count: 3 },
  ]);
});

it('labels only stores that exist', () => {
  const storeNames = ALL_STORES.map((store) => store.collection.name);

  expect(COUNTED_STORES.filter(({ storeName }) => !storeNames.includes(storeName))).toEqual([]);
});
