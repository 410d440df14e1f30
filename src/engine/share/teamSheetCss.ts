/** Sizes in millimetres. With the header they fit A4 inside its margins, also where iOS prints at a smaller scale. */
export const SHEET_SIZES = {
  contentHeight: 232,
  contentWidth: 186,
  pitchWidth: 72,
  pitchHeight: 84,
  changesWidth: 108,
  nameColumnWidth: 30,
  totalColumnWidth: 9,
} as const;

export const TEAM_SHEET_CSS = `
h1, header p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
h1 { font-size: 15pt; line-height: 1.3; }
.top { display: flex; justify-content: space-between; margin-bottom: 4mm; }
.lineup { width: ${SHEET_SIZES.pitchWidth}mm; }
.pitch { position: relative; height: ${SHEET_SIZES.pitchHeight}mm; overflow: hidden; border: 0.4mm solid #7fa593; border-radius: 2mm; background: #eaf5ee; }
.circle, .area { position: absolute; border: 0.4mm solid #a9c8b9; }
.circle { top: -11mm; left: calc(50% - 11mm); width: 22mm; height: 22mm; border-radius: 50%; }
.area { bottom: -1mm; left: 25%; width: 50%; height: 17mm; }
.slots { position: absolute; top: 7mm; right: 0; bottom: 7mm; left: 0; }
.slot { position: absolute; margin-top: -5.5mm; transform: translateX(-50%); font-size: 7.5pt; font-weight: 700; text-align: center; }
.slot b { display: block; width: 7mm; height: 7mm; margin: 0 auto; border: 0.3mm solid var(--ink); border-radius: 50%; font-size: 8.5pt; line-height: 6.4mm; }
.slot p, .grid th { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.changes { width: ${SHEET_SIZES.changesWidth}mm; }
.changes th, .changes td { padding: 0.3em 0; font-size: inherit; line-height: 1.25; vertical-align: top; overflow-wrap: anywhere; }
.changes th { width: 3em; }
.grid { table-layout: fixed; }
.grid th, .grid td { padding: 0; border: 0.2mm solid var(--line); font-weight: 700; line-height: 1; text-align: center; white-space: nowrap; }
.grid thead th { border: 0; font-size: inherit; text-overflow: clip; }
.grid tbody th { padding: 0 1mm; line-height: 1.15; text-align: left; }
.grid .number { display: inline-block; width: 1.6em; color: var(--muted); }
.GK { background: #fddcbb; }
.DEF { background: #d5ddff; }
.MID { background: #c4f1e1; }
.FWD { background: #ffd5e8; }
`;
