:root {
  --navy: #00227c;
  --edge: #dbe2ec;
  --control-edge: #7c8aa0;
  --height: min(860px, 100vh - 32px);
  background: #f1f5f9;
  color: #0f172a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

h1 {
  color: var(--navy);
  font-size: 18px;
}

h2 {
  font-size: 14px;
}

a {
  color: var(--navy);
}

pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

section {
  display: grid;
  gap: 6px;
}

button,
select,
input:not([type='checkbox']) {
  min-width: 0;
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--control-edge);
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--navy);
}

button {
  color: var(--navy);
  font-weight: 600;
  cursor: pointer;

  &:hover {
    background: #eff6ff;
  }

  &[aria-pressed='true'] {
    border-color: var(--navy);
    background: var(--navy);
    color: white;
  }

  &.destructive {
    color: #b91c1c;
  }
}

.handset {
  flex: none;
  width: 406px;
  height: var(--height);
  overflow: hidden;
  border: 8px solid var(--control-edge);
  border-radius: 28px;
  background: white;

  &[data-chosen='true'] {
    border-color: var(--navy);
  }

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 16px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: white;
}

.panel {
  width: 330px;
  max-height: var(--height);
  overflow-y: auto;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;

  > * {
    flex: 1;
  }

  > input {
    flex: 3;
  }
}

.logins button {
  height: 26px;
  padding: 0;
  font-weight: 400;
}

.inbox {
  display: grid;
  gap: 12px;
  width: min(640px, 100%);
}
