@import "@fontsource/jetbrains-mono/400.css";
@import "@fontsource/jetbrains-mono/500.css";
@import "@fontsource/jetbrains-mono/700.css";

:root {
  --font-label: 0.75rem;
  --font-detail: 0.8125rem;
  --font-body: 0.875rem;
  --font-heading: 0.9375rem;
  --font-title: 1.5rem;
  --control-height: 2.25rem;
  --hairline: 1px solid var(--color-border);

  @media (pointer: coarse) {
    --control-height: 3rem;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-body) / 1.5 "JetBrains Mono",
    ui-monospace,
    monospace;
  /* Ligatures would redraw users' text, such as "=>" in a name. */
  font-variant-ligatures: none;
  overflow-wrap: break-word;
  accent-color: var(--color-reversed);
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: var(--font-title);
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2,
h3 {
  font-size: var(--font-heading);
}

strong {
  font-weight: 500;
}

small {
  display: block;
  color: var(--color-textMuted);
  font-size: var(--font-detail);
  font-weight: 400;
}

a {
  color: inherit;
  text-decoration-color: var(--color-borderStrong);
  text-underline-offset: 0.25em;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

ul,
ol,
fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

[tabindex="-1"]:focus {
  outline: none;
}

.muted {
  color: var(--color-textMuted);
}

.overline {
  color: var(--color-textMuted);
  font-size: var(--font-label);
  font-weight: 500;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.nowrap {
  white-space: nowrap;
}

/* Fills a flex row, and cuts each child to one line. */
.truncated-lines {
  flex: 1;
  min-width: 0;

  > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

[data-tone="neutral"] {
  --tone: var(--color-text);
}
[data-tone="muted"] {
  --tone: var(--color-textMuted);
}
[data-tone="positive"] {
  --tone: var(--color-positive);
}
[data-tone="warning"] {
  --tone: var(--color-warning);
}
[data-tone="danger"] {
  --tone: var(--color-danger);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
