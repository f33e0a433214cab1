* {
  box-sizing: border-box;
  margin: 0;
}

main {
  --page: #dfe2e8;
  --card: #ffffff;
  --fill: #eff0f5;
  --text: #111114;
  --secondary: #63666e;
  --action: #0761e0;
  --on-action: #ffffff;
  --danger: #c4231a;

  /* The app in the frame takes its color scheme from here. */
  color-scheme: light;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100dvh;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    14px / 1.4 'Inter Variable',
    sans-serif;
}

main.dark {
  --page: #0b0c10;
  --card: #1c1c1e;
  --fill: #303034;
  --text: #ffffff;
  --secondary: #a9acb4;
  --action: #5aa2ff;
  --on-action: #111114;
  --danger: #ff8a80;

  color-scheme: dark;
}

.frame {
  flex: none;
  width: 410px;
  height: min(864px, 100%);
  padding: 10px;
  border-radius: 54px;
  background: #15161a;
  box-shadow:
    0 0 0 2px #44464e,
    0 24px 60px rgb(0 0 0 / 28%);
}

.frame.small {
  width: 340px;
  height: min(588px, 100%);
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 44px;
}

/* A screen this short has no notch, and square corners. */
.frame.small {
  border-radius: 20px;
}
.frame.small iframe {
  border-radius: 10px;
}
@media (height < 752px) {
  .frame {
    border-radius: 20px;
  }
  iframe {
    border-radius: 10px;
  }
}

aside {
  flex: 0 1 720px;
  height: min(864px, 100%);
  overflow-y: auto;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}
header svg {
  width: 48px;
  border-radius: 13px;
  background: #0761e0;
  fill: #ffffff;
}
header div {
  flex: 1;
  white-space: nowrap;
}
h1 {
  font-size: 22px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 15px;
}
p,
time {
  color: var(--secondary);
  font-size: 13px;
}
[role='alert'] {
  color: var(--danger);
}

.badge {
  padding: 5px 12px;
  border-radius: 14px;
  background: #fff1cc;
  color: #7a4a00;
  font-size: 13px;
  font-weight: 600;
}

.columns {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
}
.columns > div {
  flex: 1 1 300px;
  min-width: 0;
}

section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
h2 + p {
  margin-top: -8px;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

button,
select {
  width: 100%;
  min-height: 36px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
button:hover:enabled {
  filter: brightness(0.95);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button.primary,
button[aria-pressed='true'] {
  background: var(--action);
  color: var(--on-action);
}

.segments {
  display: flex;
  gap: 4px;
}
.segments button {
  width: 48px;
  min-height: 28px;
}

progress {
  flex: 1;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--fill);
}
progress::-webkit-progress-value {
  background: var(--action);
}

[role='switch'] {
  width: 42px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 10px, transparent 11px) left /
    26px no-repeat rgb(120 120 128 / 32%);
  cursor: pointer;
  transition: background 0.15s;
}
[role='switch']:checked {
  background-color: var(--action);
  background-position: right;
}

article {
  display: grid;
  gap: 4px;
  padding: 12px;
  border: 1px solid var(--fill);
  border-radius: 12px;
}
pre {
  font: inherit;
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

ol {
  height: 380px;
  padding: 0;
  overflow-y: auto;
}
ol:empty::before {
  content: 'Nothing yet.';
  color: var(--secondary);
}
li {
  display: flex;
  gap: 12px;
  padding: 8px 0;
  border-top: 1px solid var(--fill);
}

/* On a phone the app fills the window. */
@media (width < 760px) {
  main {
    padding: 0;
  }
  aside {
    display: none;
  }
  .frame,
  .frame.small {
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .frame iframe {
    border-radius: 0;
  }
}
