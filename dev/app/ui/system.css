/* The simulated operating system looks unlike the app on purpose, so the two are never confused. */
.system {
  --glass: rgb(255 255 255 / 12%);
  --muted: #c3cad9;
  color: #fff;
  font:
    16px/1.35 system-ui,
    sans-serif;
  /* A dialog in the app disables pointer events on the body. */
  pointer-events: auto;
}
.system * {
  box-sizing: border-box;
  margin: 0;
}
.system button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.system button:active {
  opacity: 0.7;
}
.system p,
.system dt {
  color: var(--muted);
}
.system h1 {
  font-size: 30px;
  font-weight: 500;
  line-height: 1.15;
  overflow-wrap: anywhere;
}
.system .app-icon {
  flex: none;
  border-radius: 24%;
  outline: 1px solid var(--glass);
}
.system .pill {
  min-height: 48px;
  padding: 0 32px;
  border-radius: 24px;
  background: var(--glass);
}

.system .screen,
.system .scrim {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  align-items: center;
  text-align: center;
}
.system .screen {
  gap: 8px;
  padding: 8vh 20px 6vh;
  overflow-y: auto;
  background:
    radial-gradient(110% 55% at 10% 0%, #2b3d63, transparent),
    radial-gradient(100% 50% at 100% 100%, #17414a, transparent), #0b0f1a;
}
.system footer {
  display: grid;
  justify-items: center;
  gap: 24px;
  width: 100%;
  margin-top: auto;
  padding-top: 16px;
}

.system .clock {
  margin: 8px 0 24px;
}
.system .clock time {
  font-size: 76px;
  font-weight: 300;
  line-height: 1.1;
}
.system .notification {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  max-width: 400px;
  padding: 14px;
  border-radius: 20px;
  background: var(--glass);
  font-size: 15px;
  text-align: left;
}
.system .notification strong {
  display: block;
}

.system .source {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 2vh;
  font-size: 14px;
}
.system dl,
.system .panel {
  width: 100%;
  max-width: 400px;
  margin-top: 2vh;
  padding: 0 16px;
  border-radius: 20px;
  background: var(--glass);
  font-size: 15px;
}
.system dl > *,
.system .panel > * {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 14px 0;
  text-align: left;
}
.system dl > * + *,
.system .panel > * + * {
  border-top: 1px solid var(--glass);
}
.system dd {
  text-align: right;
  white-space: pre-line;
}

.system .buttons {
  display: flex;
  justify-content: space-around;
  width: 100%;
  max-width: 400px;
}
.system .buttons button {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-size: 14px;
}
.system .buttons span {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--glass);
}
.system .buttons [aria-pressed="true"] span {
  background: #fff;
  color: #0b0f1a;
}
.system .buttons .answer span {
  background: #1f9d4d;
}
.system .buttons .reject span {
  background: #e0352b;
}
.system .buttons .reject svg {
  rotate: 135deg;
}

.system .settings {
  background: #14171f;
}
.system .settings label {
  align-items: center;
  cursor: pointer;
}
.system .settings input {
  flex: none;
  width: 48px;
  height: 28px;
  border-radius: 14px;
  appearance: none;
  background: radial-gradient(circle, #fff 11px, transparent 12px) left / 28px no-repeat #5b6273;
  cursor: inherit;
  transition: background 0.15s;
}
.system .settings input:checked {
  background-color: #1f9d4d;
  background-position: right;
}

.system .scrim {
  justify-content: center;
  background: rgb(0 0 0 / 60%);
}
.system .alert {
  display: grid;
  width: 280px;
  padding-top: 20px;
  border-radius: 20px;
  background: #262b38;
}
.system .alert h2 {
  font-size: 17px;
}
.system .alert p {
  padding: 8px 20px 20px;
  font-size: 14px;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.system .alert button {
  min-height: 48px;
  border-top: 1px solid var(--glass);
  color: #9cc2ff;
}

/* On a phone, a multiline text input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its size. On the web, React Navigation gives it `display: none`,
 * where FlashList measures every row as empty, mounts them all and loses its scroll position.
 */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}
