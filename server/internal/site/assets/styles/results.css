/* results.js restores the scroll position itself, also in browsers without scroll anchoring. */
body {
  padding-bottom: 72px;
  overflow-anchor: none;
}

.scoreboard {
  padding: 0 var(--gutter);
}

.scoreboard > .event,
.navigation {
  margin: 0 calc(-1 * var(--gutter));
}

.scoreboard > .event {
  padding: 4px var(--gutter) 20px;
  background: var(--brand);
  color: var(--on-brand-secondary);
}

.scoreboard > .event h1 {
  color: var(--on-brand);
  font-size: 2.125rem;
}

.scoreboard > h1,
.scoreboard > p {
  margin: 16px 0;
}

.club {
  margin-bottom: 4px;
  font-size: 1.125rem;
}

.status,
.as-of {
  display: inline-block;
  margin: 8px 8px 0 0;
  font-size: 0.875rem;
}

.status {
  padding: 3px 10px;
  border: 1px solid;
  border-radius: 8px;
  font-weight: 600;
}

.scoreboard h2 {
  margin: 28px 0 4px;
  font-size: 1.625rem;
}

.scoreboard h3 {
  margin: 20px 0 8px;
  font-size: 1.1875rem;
}

.scoreboard [id] {
  scroll-margin-top: 132px;
}

.summary,
.rules,
.code-key p {
  color: var(--secondary-text);
}

.notice {
  margin-top: 12px;
  padding: 28px 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
  color: var(--secondary-text);
  text-align: center;
}

.tie-note {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--primary-container);
  font-size: 0.875rem;
}

.running-race h3 {
  color: var(--success);
}

.code-key p {
  margin-top: 6px;
}

.code-key .code {
  display: inline-block;
  min-width: 2.5em;
  color: var(--text);
  font-weight: 600;
}

.navigation {
  position: -webkit-sticky;
  position: sticky;
  top: 0;
  z-index: 3;
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}

.navigation > div {
  position: relative;
  display: flex;
  overflow-x: auto;
  padding: 0 var(--gutter);
  scrollbar-width: thin;
}

.navigation a {
  flex: none;
  overflow: hidden;
  min-width: 48px;
  max-width: 16em;
  color: var(--secondary-text);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  text-overflow: ellipsis;
  white-space: nowrap;
  outline-offset: -3px;
}

.navigation a:active {
  opacity: 0.7;
}

.class-links a {
  margin: 8px 8px 0 0;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  color: var(--text);
  line-height: 46px;
}

.class-links a[aria-current] {
  background: var(--primary-container);
}

.table-links {
  min-height: 8px;
}

/* A constant height keeps the page still when a class without tables becomes current. */
.has-table-links .table-links {
  min-height: 48px;
}

.table-links a {
  padding: 0 12px;
  border-bottom: 3px solid transparent;
  font-size: 0.9375rem;
  line-height: 45px;
}

.navigation a[aria-current] {
  border-color: var(--primary);
  color: var(--primary);
}

.site-footer {
  position: fixed;
  right: 0;
  bottom: 0;
  left: 0;
  z-index: 3;
  padding: 8px 0;
  border-top: 1px solid var(--divider);
  background: var(--surface);
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.public-code {
  flex: none;
  margin-left: 12px;
}

.public-code b {
  color: var(--text);
  font-weight: 600;
  letter-spacing: 0.08em;
}
