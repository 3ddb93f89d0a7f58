:root {
  --gutter: 16px;
}

@media screen and (min-width: 1232px) {
  :root {
    --gutter: calc(50vw - 600px);
  }
}

.container {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 var(--gutter);
}

.site-header {
  background: var(--brand);
  color: var(--on-brand);
}

.site-header .brand {
  min-height: 4.5rem;
}

.site-header :focus-visible {
  outline-color: var(--on-brand);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding: 0 1.25rem;
  border: 1px solid var(--primary);
  border-radius: 1.5rem;
  background: transparent;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.08);
}

.button:active {
  opacity: 0.8;
}

.button svg {
  width: 1.375rem;
  height: 1.375rem;
  margin-right: 0.5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.accent {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}

.code-form {
  margin-top: 1.5rem;
  padding: 1.25rem;
  border: 1px solid var(--divider);
  border-radius: 1rem;
  background: var(--surface);
  text-align: left;
}

.code-form label {
  color: var(--secondary-text);
  font-weight: 600;
}

.code-form input {
  width: 100%;
  margin: 0.5rem 0 0.25rem;
  padding: 0.5rem;
  border: 1px solid var(--secondary-text);
  border-radius: 0.75rem;
  background: transparent;
  color: inherit;
  font: 700 2.25rem var(--condensed);
  letter-spacing: 0.2em;
  text-align: center;
  text-transform: uppercase;
  outline-offset: -1px;
}

.code-form input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.code-form .button {
  width: 100%;
  margin-top: 0.75rem;
}

.field-error {
  color: var(--error);
}

/* The code is often typed on a TV, from across a room. */
@media (min-width: 1800px) and (min-height: 900px) {
  .entry-page {
    font-size: 2.2vh;
  }
}
