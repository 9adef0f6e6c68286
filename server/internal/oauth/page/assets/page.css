/* The colours are those of src/design-system/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #f3f6f5;
  --surface: #ffffff;
  --surface-muted: #e7ecea;
  --border: #dfe6e3;
  --text: #101b17;
  --text-secondary: #55635d;
  --accent: #0b6b53;
  --accent-tint: #dcf1e8;
  --on-accent: #ffffff;
  --hero: #0a4a3b;
  --hero-muted: #17604e;
  --hero-accent: #8fe8c4;
  --on-hero: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0f0d;
    --surface: #151c19;
    --surface-muted: #1e2723;
    --border: #27312d;
    --text: #eef4f1;
    --text-secondary: #a0b0a9;
    --accent: #74ddb4;
    --accent-tint: #15362b;
    --on-accent: #05231a;
    --hero: #103a2f;
    --hero-muted: #1b4f41;
  }
}

* { box-sizing: border-box; margin: 0; }

:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body {
  display: grid;
  align-content: center;
  gap: 16px;
  max-width: 30rem;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
}

header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; }

header a { padding: 12px 0; color: var(--accent); font-size: 0.875rem; font-weight: 600; text-decoration: none; }

.brand { flex: auto; font-size: 1.25rem; font-weight: 700; }

main {
  display: grid;
  gap: 16px;
  padding: clamp(16px, 6vw, 32px);
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

h1 { margin-bottom: -8px; font-size: 1.5rem; line-height: 1.3; }

h2 { font-size: 0.875rem; }

p, footer { color: var(--text-secondary); }

code { padding: 12px; border-radius: 12px; background: var(--surface-muted); font-size: 0.8125rem; }

.code-card {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 20px 8px;
  border-radius: 16px;
  background: var(--hero);
}

#user-code {
  color: var(--on-hero);
  font: 700 clamp(1.5rem, 9vw, 2.5rem) / 1.3 ui-monospace, monospace;
  letter-spacing: 0.1em;
  user-select: all;
}

#copy-button {
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 22px;
  outline-color: var(--hero-accent);
  background: var(--hero-muted);
  color: var(--hero-accent);
  font: inherit; font-size: 0.875rem; font-weight: 600;
  cursor: pointer;
}

.primary-button {
  padding: 14px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.primary-button:active, #copy-button:active { scale: 0.98; }

ol { padding: 0; font-size: 0.875rem; list-style: none; }

li { display: flex; align-items: baseline; gap: 12px; margin-top: 8px; counter-increment: step; }

li::before {
  content: counter(step);
  flex: 0 0 1.5rem;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.5rem;
  text-align: center;
}

.status { display: flex; align-items: center; gap: 12px; padding-top: 16px; border-top: 1px solid var(--border); font-size: 0.875rem; }

.status::before {
  content: '';
  flex: none;
  width: 18px;
  height: 18px;
  border: 3px solid var(--accent-tint);
  border-top-color: var(--accent);
  border-radius: 50%;
}

footer { padding: 0 16px; font-size: 0.8125rem; text-align: center; }

@media (prefers-reduced-motion: no-preference) {
  .status::before { animation: spin 1s linear infinite; }
}

@keyframes spin { to { rotate: 1turn; } }
