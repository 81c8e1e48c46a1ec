:root { color-scheme: light dark;
  --page: light-dark(#ffffff, #11141d); --card: light-dark(#f8fafc, #171c26); --input: light-dark(#f1f5f9, #2a2f3c); --border: light-dark(#e1e7ef, #2f3541);
  --text: light-dark(#1d283a, #e7ebef); --muted: light-dark(#5c6b7f, #95a1b2); --solid: light-dark(#2463eb, #3c83f6); --on-solid: light-dark(#ffffff, #0b1220);
  --tone: light-dark(#1d4fd7, #8ab8fb); --tint: light-dark(#e6eefd, #1b2b4a); }
.success { --tone: light-dark(#14703a, #5fd68a); --tint: light-dark(#e2f5e9, #15301f); }
.warning { --tone: light-dark(#8a5300, #f8c15c); --tint: light-dark(#fdf1d8, #382a10); }
.danger { --tone: light-dark(#b91c1c, #f79a9a); --tint: light-dark(#fde8e8, #3d1b1e); }
.neutral { --tone: light-dark(#344256, #cbd5e1); --tint: light-dark(#ebf0f6, #2a2f3c); }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 15px/1.45 -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: break-word; }
h1, h2, p, ul { margin: 0; }
ul { padding-left: 20px; }
li + li { margin-top: 4px; }
h1 { min-width: 0; font-size: 24px; }
h2 { font-size: 17px; }
a { color: var(--tone); font-weight: 600; text-decoration: none; }
a:hover { text-decoration: underline; }
:focus-visible { outline: 2px solid var(--solid); outline-offset: 1px; }
header { border-bottom: 1px solid var(--border); background: var(--card); }
header > div, main { max-width: 1040px; margin: auto; padding: 0 16px; }
main { padding-block: 28px; }
main.centered { max-width: 432px; padding-top: 64px; }
.centered > h1, .centered > p { text-align: center; }
.centered > img { align-self: center; }
.column { display: flex; flex-direction: column; gap: 16px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; }
.heading { justify-content: space-between; }
.fill { flex: 1; min-width: 0; }
.brand { flex-wrap: nowrap; min-width: 0; padding-block: 12px; margin-right: 16px; color: var(--text); font-size: 17px; }
.brand span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
nav { display: flex; flex: 1; gap: 12px; }
nav a { padding: 16px 6px 14px; border-bottom: 2px solid transparent; color: var(--muted); white-space: nowrap; }
nav a[aria-current] { border-color: var(--solid); color: var(--tone); }
.card { padding: 20px; border: 1px solid var(--border); border-radius: 12px; background: var(--card); }
.narrow { max-width: 560px; }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 16px; }
.tiles { display: grid; grid-template-columns: repeat(3, 1fr); gap: 16px; }
.muted { color: var(--muted); font-size: 13px; }
.numeral { font-size: 28px; font-weight: 700; }
.field { display: flex; flex-direction: column; gap: 4px; margin: 0; padding: 0; border: 0; }
.field > label, legend { padding: 0; font-size: 14px; font-weight: 600; }
.field .danger { color: var(--tone); font-size: 13px; }
.choice { display: flex; align-items: center; gap: 10px; min-height: 44px; }
.field > .choice { font-size: inherit; font-weight: 400; }
input, select, textarea { min-height: 44px; padding: 10px 12px; border: 1px solid var(--border); border-radius: 8px; background: var(--input); color: inherit; font: inherit; font-size: 16px; }
::placeholder { color: var(--muted); opacity: 1; }
select { padding-right: 36px; background: var(--input) url('chevron.svg') no-repeat right 12px center; appearance: none; }
input[type='file'] { padding: 6px; }
::file-selector-button { margin-right: 12px; padding: 6px 12px; border: 1px solid var(--border); border-radius: 6px; background: var(--page); color: var(--text); font: inherit; font-size: 15px; font-weight: 600; cursor: pointer; }
input[type='checkbox'] { width: 20px; min-height: 20px; margin: 0; accent-color: var(--solid); }
[aria-invalid] { border-color: #dc2828; }
.button { display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 8px 18px; border: 1px solid transparent; border-radius: 8px; background: var(--solid); color: var(--on-solid); font: inherit; font-weight: 700; text-align: center; cursor: pointer; }
.button:hover { opacity: 0.85; text-decoration: none; }
.button.secondary { border-color: var(--border); background: var(--page); color: var(--text); }
.button.danger { background: var(--tint); color: var(--tone); }
.button.link { padding-inline: 4px; background: none; color: var(--tone); font-weight: 600; }
.notice, .badge { background: var(--tint); color: var(--tone); }
.notice { padding: 12px 16px; border-radius: 8px; }
.badge { padding: 3px 8px; border-radius: 6px; font-size: 12px; font-weight: 700; white-space: nowrap; }
.table { padding: 0; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 16px; text-align: left; }
th { color: var(--muted); font-size: 12px; letter-spacing: 0.5px; text-transform: uppercase; }
td { border-top: 1px solid var(--border); }
del { color: var(--muted); }

@media (max-width: 720px) {
  header > .row { row-gap: 0; }
  .brand { flex: 1; margin-right: 0; }
  nav { flex-basis: 100%; order: 1; justify-content: space-between; gap: 0; overflow-x: auto; }
  nav a { padding: 11px 4px; font-size: 14px; }
  main { padding-block: 20px; }
  main.centered { padding-top: 40px; }
  .card:not(.table) { padding: 16px; }
  .tiles { gap: 8px; }
  .tiles > .card { padding: 12px; }
  .people tr { display: grid; grid-template-columns: minmax(0, 1fr) auto; gap: 2px 8px; padding: 12px 16px; }
  .people tr:first-child { display: none; }
  .people tr:nth-child(n + 3) { border-top: 1px solid var(--border); }
  .people td { padding: 0; border: 0; }
  .people td:last-child { grid-area: 1 / 2; }
  .people td[data-label] { grid-column: 1 / -1; font-size: 13px; }
  .people td[data-label]::before { content: attr(data-label) ': '; color: var(--muted); }
}
