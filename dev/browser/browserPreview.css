.preview {
  --page: light-dark(#e4e8f0, #06080c);
  --background: light-dark(#f4f6fa, #0e1218);
  --surface: light-dark(#ffffff, #191f29);
  --text: light-dark(#131a26, #e9edf4);
  --secondary-text: light-dark(#566173, #a0abbc);
  --divider: light-dark(#e2e7ef, #2a3341);
  --accent: light-dark(#1461cc, #9ac3ff);
  color-scheme: light dark;
  position: fixed;
  inset: 0;
  display: flex;
}

.phone,
.phone-app {
  position: relative;
  isolation: isolate;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  overflow: clip;
}

.preview-wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--page);
}

.preview-wide > * {
  height: min(844px, 100% - 40px);
}

.preview-wide .phone {
  flex: 0 0 390px;
  border-radius: 24px;
  box-shadow:
    0 0 0 8px light-dark(#131a26, #2a3341),
    0 24px 56px rgb(14 42 87 / 30%);
}

.panel {
  flex: 0 1 380px;
  overflow-y: auto;
}

.dev-ui {
  color: var(--text);
  font:
    14px/1.35 system-ui,
    sans-serif;
}

.dev-ui h2 {
  margin: 0;
  font-size: 17px;
}

.dev-ui h3 {
  margin: 18px 14px 6px;
  color: var(--secondary-text);
  font-size: 13px;
}

.dev-ui small {
  display: block;
  color: var(--secondary-text);
  font-size: 12.5px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.dev-ui :where(button, select) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.dev-ui select {
  flex: none;
  width: 160px;
  padding: 5px 8px;
  border-radius: 8px;
  background: var(--background);
}

.dev-ui summary {
  cursor: pointer;
}

.card {
  border-radius: 14px;
  background: var(--surface);
}

.row {
  position: relative;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 7px 14px;
}

.card > .row + .row {
  border-top: 1px solid var(--divider);
}

.dev-ui .text-button {
  flex: none;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.text-button:hover,
button.row:hover {
  opacity: 0.8;
}

.text-button:has(:focus-visible) {
  outline: auto;
}

.text-button input {
  position: absolute;
  inset: 0;
  width: 100%;
  cursor: pointer;
  opacity: 0;
}

.picker-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 45%);
}

.picker {
  box-sizing: border-box;
  flex: 1;
  max-height: 92%;
  padding: 8px 16px 24px;
  overflow-y: auto;
  border-radius: 20px 20px 0 0;
  background: var(--background);
}

.notice {
  position: absolute;
  inset: 0 16px auto;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--text);
  color: var(--background);
  white-space: pre-wrap;
  pointer-events: none;
  animation: fade-out 0.3s 4s;
}

@keyframes fade-out {
  to {
    opacity: 0;
  }
}
