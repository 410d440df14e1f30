import type { ReactElement } from 'react';

export function LiveMatchBar(): ReactElement | null {
  return null;
}
