export const LIMITS = {
  activePlayerCount: 60,
  halfLength: 60,
  halfCount: 4,
  segmentCount: 48,
  nameLength: 60,
  noteLength: 2_000,
  pastedTextLength: 20_000,
  backupByteCount: 100 * 1024 * 1024,
} as const;
