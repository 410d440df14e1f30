export * from './entities';
export * from './openTestStores';
export * from './seed';
export * from './tournament';
