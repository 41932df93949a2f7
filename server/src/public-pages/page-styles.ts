import { Html } from './html.ts';

// The colors are the app's theme tokens.
export const PAGE_STYLES = new Html(`<style>
:root { color-scheme: light dark; --canvas: #faf7f7; --surface: #fff; --text: #1f1519; --secondary: #665c60;
  --accent: #d20236; --tint: #fdf2f5; --divider: #efeaeb; --border: #92868b; }
@media (prefers-color-scheme: dark) {
  :root { --canvas: #161114; --surface: #231b20; --text: #f8f1f3; --secondary: #bdafb5;
    --accent: #ff8aa3; --tint: #3a1823; --divider: #33292f; --border: #8a7c83; }
}
* { box-sizing: border-box; }
body { max-width: 44rem; margin: 0 auto; padding: 0 1rem 2rem; background: var(--canvas); color: var(--text);
  font: 1rem/1.7 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; justify-content: space-between; padding: 0.75rem 0.25rem; }
header strong { color: var(--accent); font: 700 1.75rem Georgia, serif; }
main { padding: 1.5rem clamp(1rem, 5vw, 2.5rem); border: 1px solid var(--divider); border-radius: 1rem; background: var(--surface); }
h1 { margin: 0 0 0.5rem; font-size: 1.6rem; line-height: 1.3; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.1rem; line-height: 1.4; }
a { display: inline-block; padding: 0.55rem 0; color: var(--accent); }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; }
footer { padding: 1rem 0.25rem; color: var(--secondary); font-size: 0.9rem; }
footer h2 { margin-top: 1rem; font-size: inherit; }
address { font-style: normal; }
.secondary { color: var(--secondary); }
.summary { padding: 1rem; border-radius: 0.75rem; background: var(--tint); }
.error { color: var(--accent); font-weight: 600; }
label { display: block; margin-top: 1.25rem; font-weight: 600; }
label.checkbox { display: flex; gap: 0.75rem; min-height: 2.75rem; font-weight: 400; }
input[type=checkbox] { flex: none; width: 1.4rem; height: 1.4rem; margin: 0.15rem 0 0; accent-color: #d20236; }
input[type=text], button { width: 100%; min-height: 3.25rem; margin-top: 0.4rem; padding: 0 1rem; border-radius: 0.75rem; font: inherit; }
input[type=text] { border: 1px solid var(--border); background: transparent; color: inherit; }
button { margin-top: 1rem; border: 0; background: #d20236; color: #fff; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.8; }
</style>`);
