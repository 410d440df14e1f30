import type { CSSProperties } from 'react';

/** A window wider than this is a desktop's. An iframe is narrower, so the app inside it is never framed again. */
export const MAX_PHONE_WIDTH = 600;

const LINKS = [
  { label: 'Fresh install', href: '?' },
  { label: 'Demo season', href: '?demo=season' },
  { label: 'Demo season, 60× clock', href: '?demo=season&clockRate=60' },
  { label: 'Overfull team', href: '?demo=overfull' },
];

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: '#07070d',
    font: '15px/20px system-ui, sans-serif',
  },
  bezel: { padding: '20px 10px', borderRadius: 40, background: '#000', boxShadow: '0 0 0 2px #2a2a45' },
  screen: { display: 'block', width: 390, height: 'min(844px, 100vh - 64px)', border: 0, borderRadius: 20 },
  links: { display: 'grid', gap: 12, color: '#fff' },
  link: { color: '#5cb8ff', textDecoration: 'none' },
} satisfies Record<string, CSSProperties>;

/** Shows the same address in an iframe, so that the app measures a phone-size window. */
export function PhoneFrame() {
  return (
    <div style={styles.page}>
      <div style={styles.bezel}>
        <iframe title="Evenside" src={window.location.href} allow="clipboard-write" style={styles.screen} />
      </div>
      <nav style={styles.links}>
        <strong>Evenside preview</strong>
        {LINKS.map(({ label, href }) => (
          <a key={href} href={href} style={styles.link}>
            {label}
          </a>
        ))}
      </nav>
    </div>
  );
}
