const BANNER_DURATION_MS = 6000;

const BANNER_STYLE = `
  position: fixed; z-index: 1000; top: calc(env(safe-area-inset-top) + 8px); left: 8px; right: 8px;
  max-height: 60vh; overflow: auto; padding: 12px 16px; border-radius: 20px; cursor: pointer;
  background: #f2f2f7; color: #111; box-shadow: 0 8px 32px rgb(0 0 0 / 40%);
  font: 15px/20px system-ui, sans-serif; white-space: pre-wrap; overflow-wrap: anywhere;
`;

interface SystemBanner {
  /** The test id of the element. */
  kind: 'notification' | 'share-sheet' | 'system-settings';
  title: string;
  body: string;
  onPress?(): void;
}

/** Shows what the phone's operating system would draw over the app. It replaces the previous banner. */
export function showSystemBanner({ kind, title, body, onPress }: SystemBanner): void {
  const banner = document.createElement('div');
  const heading = document.createElement('strong');
  heading.textContent = title;
  banner.append(heading, '\n', body);
  banner.id = 'system-banner';
  banner.dataset.testid = kind;
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  document.getElementById(banner.id)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
