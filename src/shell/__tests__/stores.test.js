import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ALL_STORES } from '../stores';

const FEATURES_DIRECTORY = path.join(__dirname, '../../features');

const listStoreNames = (stores) => stores.map((store) => store.collection.name).sort();

it('lists every store of every feature', () => {
  const featureStores = readdirSync(FEATURES_DIRECTORY)
    .map((featureName) => path.join(FEATURES_DIRECTORY, featureName, 'store.js'))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => Object.values(jest.requireActual(filePath)));

  expect(listStoreNames(ALL_STORES)).toEqual(listStoreNames(featureStores));
});

it('gives each store its own name', () => {
  const storeNames = listStoreNames(ALL_STORES);

  expect(storeNames).toEqual([...new Set(storeNames)]);
});
