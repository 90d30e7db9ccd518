/** The page is read outside the app, so it uses system fonts and carries its own colours. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #f5f1f3; --card: #ffffffa6; --paper: #fffcf6; --text: #27222f; --muted: #5a5468;
  --line: #27222f1c; --accent: #a3303f; --peach: #f9e4c8; --rose: #f6d2d9; --lilac: #dfd7f2;
  --serif: Literata, Charter, "Iowan Old Style", Georgia, serif;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #16131c; --card: #ffffff12; --paper: #26212e; --text: #f3f0f7; --muted: #b7b0c5;
    --line: #ffffff1f; --accent: #f29aa4; --peach: #3a2c2a; --rose: #3b2434; --lilac: #292447;
  }
}
* { box-sizing: border-box; }
html {
  background:
    radial-gradient(60% 26rem at 10% 0, var(--peach), transparent) no-repeat,
    radial-gradient(60% 30rem at 95% 6rem, var(--rose), transparent) no-repeat,
    radial-gradient(55% 26rem at 0 32rem, var(--lilac), transparent) no-repeat,
    var(--background);
}
body {
  max-width: 44rem; margin: 0 auto; padding: 0 1.25rem 4rem; color: var(--text);
  font: 1rem/1.55 "Golos Text", system-ui, sans-serif; overflow-wrap: anywhere;
}
h1, h2, h3, h4, p, figure { margin: 0; }
a { color: inherit; }
.overline {
  color: var(--muted); font-size: .78rem; font-weight: 600; letter-spacing: .09em;
  text-transform: uppercase;
}
.caption, figcaption { color: var(--muted); font-size: .875rem; }

.cover { padding: 4.5rem 0 1rem; text-align: center; }
.cover svg { width: 8.5rem; margin-bottom: 1.5rem; filter: drop-shadow(0 8px 12px #3c2c5430); }
.cover h1 { margin: .25rem 0 .5rem; font: 700 clamp(2.2rem, 9vw, 3.2rem)/1.15 var(--serif); }
nav, .tags { display: flex; flex-wrap: wrap; gap: .4rem; }
nav { justify-content: center; margin-top: 1.75rem; }
nav a, .tags li {
  padding: .15rem .75rem; border: 1px solid var(--line); border-radius: 2rem;
  font-size: .85rem; font-weight: 600; text-decoration: none;
}
nav a { padding: .7rem 1.1rem; background: var(--card); }
.section-title { margin: 3.5rem 0 1rem; font: 700 1.75rem/1.2 var(--serif); }
.section-title + .caption { margin: -.6rem 0 1rem; }
.month { margin: 2rem 0 .75rem; }

.letter {
  margin-bottom: 1.25rem; padding: clamp(1.4rem, 6vw, 3rem); border-radius: 1.6rem;
  background: var(--paper); box-shadow: 0 8px 20px -6px #3c2c5421;
}
.letter > header { margin-bottom: 1.4rem; padding-bottom: 1.1rem; border-bottom: 1px solid var(--line); }
.letter h3 { margin-bottom: .3rem; font: 700 1.55rem/1.3 var(--serif); }
.body { font: 1.1rem/1.7 var(--serif); white-space: pre-wrap; }
.body p, .body h2, .body li { unicode-bidi: plaintext; }
.body p { min-height: 1.7em; margin-bottom: .8em; }
.body li p { margin-bottom: .2em; }
.body h2 { margin-bottom: .5em; font-size: 1.2rem; }
.body blockquote { margin: 1em 0; padding-inline-start: 1.1em; border-inline-start: 3px solid var(--accent); }

.card { margin-bottom: .6rem; padding: 1.1rem 1.25rem; border-radius: 1.4rem; background: var(--card); }
.card > header { display: flex; align-items: center; gap: .85rem; }
.card h3, .card h4 { font-size: 1rem; }
.card svg { flex: none; width: 3rem; }
.mood {
  display: grid; flex: none; place-items: center; width: 2.6rem; height: 2.6rem;
  border-radius: .87rem; font-size: 1.3rem; print-color-adjust: exact;
}
.joyful { background: #f6d77a80; } .calm { background: #a9d8c680; } .tired { background: #cfc6dd80; }
.anxious { background: #f4be9880; } .sad { background: #a9c3ea80; } .angry { background: #efa3a380; }
.hopeful { background: #c8e09b80; }
.note { margin-top: .75rem; font: 1.05rem/1.6 var(--serif); white-space: pre-wrap; }
.tags { margin: .75rem 0 0; padding: 0; list-style: none; }

.media { display: grid; grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr)); gap: .5rem; margin-top: 1rem; }
.media > figure { grid-column: 1 / -1; }
.media img, .media video { display: block; max-width: 100%; max-height: 24rem; border-radius: .9rem; }
.media audio { width: 100%; }

@media print {
  @page { margin: 18mm; }
  html { background: none; font-size: 10.5pt; }
  body { max-width: none; padding: 0; }
  nav, audio, .media video { display: none; }
  .cover { padding-top: 70mm; break-after: page; }
  .cover svg { filter: none; }
  .section-title, .month, header { break-after: avoid; }
  .letter { margin-bottom: 3rem; padding: 0; background: none; box-shadow: none; }
  .card { margin: 0; padding: .9rem 0; border-top: 1px solid var(--line); border-radius: 0; background: none; }
  .card, .media > * { break-inside: avoid; }
  .media img { max-height: 65mm; }
}
`;
