import type { Failure } from './options';

/** Changes the simulated phone while the app runs, from the browser's console or a Playwright test. */
export interface PreviewControls {
  advanceClock(milliseconds: number): void;
  setFailure(failure: Failure | undefined): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
