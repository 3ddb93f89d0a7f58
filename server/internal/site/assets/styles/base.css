/* TV browsers as old as Chromium 53 load these sheets: use no grid, flex gap, inset, min(), max() or clamp(). */

@font-face {
  font-family: Barlow;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/barlow-500.woff2') format('woff2');
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/barlow-600.woff2') format('woff2');
}

@font-face {
  font-family: 'Barlow Semi Condensed';
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/barlow-semi-condensed-500.woff2') format('woff2');
}

@font-face {
  font-family: 'Barlow Semi Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/barlow-semi-condensed-700.woff2') format('woff2');
}

:root {
  --brand: #0a2f5c;
  --on-brand: #ffffff;
  --on-brand-secondary: #c5d4e8;
  --primary: #0b57c2;
  --on-primary: #ffffff;
  --primary-container: #dfeafb;
  --accent: #ffc629;
  --silver: #c9d3e0;
  --bronze: #e6b98f;
  --on-accent: #0d1b2e;
  --success: #0a7343;
  --error: #b3261e;
  --background: #f2f5fa;
  --surface: #ffffff;
  --divider: #dae1eb;
  --text: #0d1b2e;
  --secondary-text: #46566c;
  --condensed: 'Barlow Semi Condensed', 'Arial Narrow', sans-serif;
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.35 Barlow,
    Arial,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
h3,
h4,
h5,
h6,
p {
  margin: 0;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  font-family: var(--condensed);
  line-height: 1.2;
}

table {
  border-spacing: 0;
  font-family: var(--condensed);
  font-feature-settings: 'tnum';
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  color: inherit;
  font: 700 1.5rem var(--condensed);
  text-decoration: none;
}

.brand img {
  width: 1.4em;
  height: 1.4em;
  margin-right: 0.45em;
}

.badge {
  display: inline-block;
  min-width: 1.8em;
  padding: 0 0.25em;
  border-radius: 0.9em;
  background: var(--primary-container);
  font-weight: 700;
  line-height: 1.8;
  text-align: center;
}

.gold,
.silver,
.bronze {
  background: var(--accent);
  color: var(--on-accent);
}

.silver {
  background: var(--silver);
}

.bronze {
  background: var(--bronze);
}

.live-status {
  color: var(--secondary-text);
}

.live-status:not(:empty)::before {
  content: '';
  display: inline-block;
  width: 0.6em;
  height: 0.6em;
  margin-right: 0.5em;
  border-radius: 50%;
  background: var(--success);
}

.live-status.disconnected {
  color: var(--error);
  font-weight: 600;
}

.live-status.disconnected::before {
  background: var(--error);
}

.message {
  max-width: 27rem;
  margin: 0 auto;
  padding: 7vh 1rem 2rem;
  text-align: center;
}

.message h1 {
  margin: 1.25rem 0 0.5rem;
  font-size: 2rem;
}

.message > p {
  color: var(--secondary-text);
  font-size: 1.0625rem;
  text-wrap: balance;
}

.emblem {
  width: 7.5rem;
  height: 7.5rem;
  margin: 0 auto;
  padding: 1.25rem;
  border: 0.625rem solid var(--primary-container);
  border-radius: 50%;
  background: #0b57c2;
  background-clip: padding-box;
}

.emblem img {
  width: 100%;
}
