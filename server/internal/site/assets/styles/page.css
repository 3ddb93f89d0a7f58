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
  min-height: 72px;
}

.site-header :focus-visible {
  outline-color: var(--on-brand);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid var(--primary);
  border-radius: 24px;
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
  width: 22px;
  height: 22px;
  margin-right: 8px;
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
  margin-top: 24px;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
  text-align: left;
}

.code-form label {
  color: var(--secondary-text);
  font-weight: 600;
}

.code-form input {
  width: 100%;
  margin: 8px 0 4px;
  padding: 8px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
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
  margin-top: 12px;
}

.field-error {
  color: var(--error);
}
