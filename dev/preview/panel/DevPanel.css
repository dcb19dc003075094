.dev-panel {
  --muted-color: #a0aab5;
  --border: 1px solid #ffffff1f;
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow-y: auto;
  color: #fff;
  color-scheme: dark;
  font:
    15px Outfit-Regular,
    sans-serif;
}

.dev-panel h1 {
  margin: 0;
  font:
    28px Outfit-ExtraBold,
    sans-serif;
}

.dev-panel h2 {
  margin: 16px 0 0;
  color: var(--muted-color);
  font:
    12px Outfit-SemiBold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.dev-panel strong {
  display: block;
  font:
    15px Outfit-SemiBold,
    sans-serif;
}

.dev-panel :is(small, p) {
  margin: 0;
  color: var(--muted-color);
  font:
    12px/18px Outfit-Regular,
    sans-serif;
}

.dev-panel [role='alert'] {
  color: #ff8a80;
}

.dev-panel :is(button, label) {
  padding: 11px 12px;
  border: var(--border);
  border-radius: 14px;
  background: #ffffff0d;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.dev-panel button:hover {
  border-color: #fc0;
}

.dev-panel button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.dev-panel :is(label, form) {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.dev-panel input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #fc0;
}

.dev-panel .button-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 8px;
}

.dev-panel .message-list {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  min-height: 130px;
  overflow-y: auto;
}

.dev-panel dialog {
  width: 640px;
  padding: 0;
  border: var(--border);
  border-radius: 20px;
  background: #1d2026;
}

.dev-panel dialog::backdrop {
  background: #000a;
}

.dev-panel form {
  padding: 16px;
}

.dev-panel iframe {
  display: block;
  width: 100%;
  height: 65vh;
  border: 0;
  background: #fff;
}
