:root {
  color-scheme: light dark;
  --desk: light-dark(#f0f0f0, #111213);
  --ground: light-dark(#fff, #1b1c1d);
  --line: light-dark(#c9c9c9, #4a4b4c);
  --text: light-dark(#323232, #f0f0f0);
  --quiet: light-dark(#636363, #a9a9a9);
  --accent: light-dark(#c42a13, #ff8471);
  accent-color: #ff492f;
  font: 14px/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif;
}

body { margin: 0; background: var(--desk); color: var(--text) }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 32px; padding: 10px 24px; background: var(--ground) }
h1 { margin: 0 auto 0 0; font-size: 18px; font-weight: 500 }
h1 small { margin-left: 6px; color: var(--accent); font-size: 11px; letter-spacing: 1.2px; text-transform: uppercase }
#message { flex-basis: 100%; margin: 0; color: var(--quiet) }
main { display: flex; flex-wrap: wrap; justify-content: center; gap: 24px; padding: 20px 24px }

form { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 16px }
[hidden] { display: none }
hr { flex-basis: 100%; margin: 0; border: 0 }
label { display: flex; align-items: center; gap: 6px; min-height: 28px; cursor: pointer }
button, select { padding: 5px 10px; border: 1px solid var(--line); border-radius: 3px; background: var(--ground); color: inherit; font: inherit; cursor: pointer }
button:active { background: var(--line) }
button:disabled { opacity: 0.5; cursor: default }

.phone { width: 372px }
.phone form { justify-content: center; gap: 2px 12px; padding-top: 10px }
.hears { position: relative; color: var(--quiet); white-space: nowrap }
.hears output { max-width: 180px; overflow: hidden; text-overflow: ellipsis; color: var(--text) }
.hears u { color: var(--accent) }
.hears input { position: absolute; width: 1px; opacity: 0 }
.hears:has(:focus-visible) u { outline: auto }

.glass { position: relative; width: 360px; height: 640px; overflow: hidden; border: 6px solid #2d2e2f; border-radius: 26px; background: var(--ground) }
.screen iframe { display: block; width: 360px; height: 640px; border: 0 }
.status-bar, .home-bar, .cover { position: absolute; pointer-events: none }
.status-bar { inset: 0 18px auto; display: flex; justify-content: space-between; font-size: 11px; line-height: 24px }
.status-bar b { font-weight: 500 }
.home-bar { inset: auto 128px 5px; height: 4px; border-radius: 2px; background: var(--text); opacity: 0.35 }
.cover:not(:empty) { inset: 0; display: grid; place-content: center; background: #000; color: #a9a9a9; pointer-events: auto }
