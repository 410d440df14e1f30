import { HOLD_DURATION_MS } from '@/screens/rota/preview/grid/useColumnDrag';

const COLUMN_SELECTOR = '[data-testid="rota-column"]';

/**
 * Gives a touch on the rota grid the behaviour that it has on a phone: a swipe scrolls, and a hold drags. In a browser,
 * react-native-gesture-handler blocks touch scrolling over a gesture, and resets its `touchAction` prop on each render.
 */
export function emulateGridTouches(): void {
  const style = document.createElement('style');
  style.textContent = `${COLUMN_SELECTOR} { touch-action: manipulation !important; }`;
  document.head.append(style);

  let touchStartTime = 0;
  function blockScrollAfterHold(event: TouchEvent): void {
    const isOnColumn = event.target instanceof Element && event.target.closest(COLUMN_SELECTOR) !== null;
    if (isOnColumn && event.cancelable && event.timeStamp - touchStartTime >= HOLD_DURATION_MS) event.preventDefault();
  }
  document.addEventListener('touchstart', (event) => (touchStartTime = event.timeStamp), { capture: true });
  document.addEventListener('touchmove', blockScrollAfterHold, { capture: true, passive: false });
}
