import { FORMATIONS, hasKeeperSlot } from '@/engine/formations';

test('there are 41 formations with distinct ids', () => {
  expect(new Set(FORMATIONS.map(({ id }) => id)).size).toBe(41);
});

test('every formation has one slot per player of its format', () => {
  expect(FORMATIONS.filter(({ slots, format }) => slots.length !== format)).toEqual([]);
});

test('only the four small-sided formations lack a keeper', () => {
  const ids = FORMATIONS.filter((formation) => !hasKeeperSlot(formation)).map(({ id }) => id);

  expect(ids).toEqual(['3v3-1-2', '3v3-2-1', '4v4-1-2-1', '4v4-2-2']);
});
