/* The screen is 60 rem by at least 33.75 rem at every resolution: 1 rem is 32 px at 1920 x 1080. */
html {
  height: 100%;
  font-size: 1.6667vw;
}

@media (min-aspect-ratio: 16/9) {
  html {
    font-size: 2.963vh;
  }
}

body {
  position: relative;
  overflow: hidden;
  height: 100%;
}

/* The margins keep the content inside the picture on TVs that overscan. */
.tv-header,
#viewport,
.tv-footer {
  position: absolute;
  right: 3rem;
  left: 3rem;
}

.tv-header {
  top: 1.6rem;
}

#viewport {
  top: 5.4rem;
  bottom: 3.6rem;
  overflow: hidden;
}

.line {
  display: flex;
  align-items: center;
  white-space: nowrap;
}

#title,
#classes button,
.details .club,
.details .caption,
.live-status {
  overflow: hidden;
  text-overflow: ellipsis;
}

#title {
  flex: 1;
  margin-right: 1rem;
  font-size: 1.9rem;
  line-height: 2.3rem;
}

#title.long {
  font-size: 1.3rem;
}

#classes {
  display: flex;
  flex: none;
}

#classes button {
  max-width: 16rem;
  margin-left: 0.5rem;
  padding: 0 0.75rem;
  border: 0.05rem solid var(--divider);
  border-radius: 0.45rem;
  background: var(--surface);
  color: inherit;
  font:
    600 0.875rem/1.65rem Barlow,
    Arial,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

#classes button[aria-current] {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--primary);
}

.details {
  overflow: hidden;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.details span {
  flex: none;
}

.details span + span::before {
  content: '\00b7';
  margin: 0 0.3em;
}

.details .club {
  flex: 0 1 auto;
}

.details .caption {
  max-width: 26rem;
  color: var(--accent);
  font: 700 1.1rem/1.2rem var(--condensed);
}

.tv-footer {
  bottom: 1.6rem;
  height: 1.4rem;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.live-status {
  flex: 1;
}

#race-range,
#pager,
.brand {
  margin-left: 1.75rem;
}

.brand {
  font-size: 0.875rem;
}

.progress {
  overflow: hidden;
  width: 6.875rem;
  margin-left: 0.5rem;
  border-radius: 0.125rem;
  background: var(--divider);
}

#progress-bar {
  height: 0.25rem;
  background: var(--accent);
  transform: scaleX(0);
  transform-origin: left;
  transition: transform 0.25s linear;
}

.message {
  padding-top: 3rem;
}

.stage-notice {
  padding-top: 9rem;
  color: var(--secondary-text);
  font: 500 2rem var(--condensed);
  text-align: center;
}
