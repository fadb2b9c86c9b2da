/* The workbench has its own colours, so that nobody takes it for the app. */
.workbench,
.workbench-drawer {
  --page: light-dark(#eceef2, #0c0e11);
  --card: light-dark(#ffffff, #191d22);
  --ink: light-dark(#171a21, #eef1f5);
  --ink-muted: light-dark(#555d6b, #a9b2bf);
  --line: light-dark(#c9ced8, #3c444f);
  --accent: light-dark(#3346b8, #a9b6ff);
  color-scheme: light dark;
  color: var(--ink);
  font:
    14px/20px 'Atkinson Hyperlegible Next',
    sans-serif;
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding: 16px;
  background: var(--page);

  > * {
    height: min(100%, 864px);
  }

  > iframe {
    flex: none;
    width: 410px;
    border: 10px solid light-dark(#171a21, #333a44);
    border-radius: 32px;
    background: var(--card);
    box-shadow: 0 16px 40px #0003;
  }
}

.workbench-drawer {
  position: fixed;
  z-index: 10000;

  /* Folded, the button shows only inside the app's 20 px side margin. */
  > button {
    position: fixed;
    top: 36%;
    left: -20px;
    display: grid;
    place-items: center end;
    width: 32px;
    height: 48px;
    border-radius: 8px;
    background: var(--accent);
    fill: var(--card);

    svg {
      width: 13px;
    }

    &[aria-expanded='true'] {
      inset: auto 8px calc(60% - 48px) auto;
      z-index: 1;
      place-items: center;
      width: 48px;
      background: none;
      fill: var(--ink);

      svg {
        width: 24px;
      }
    }
  }

  .simulator {
    position: fixed;
    inset: 40% 0 0;
    padding: 12px;
    border-radius: 20px 20px 0 0;
    background: var(--page);
    box-shadow: 0 -4px 24px #0004;
  }
}

.simulator {
  display: grid;
  flex: 0 1 380px;
  grid-template: auto minmax(0, 3fr) minmax(130px, 1fr) / minmax(0, 1fr);
  gap: 12px;

  h1 {
    grid-column: 1 / -1;
    font-size: 20px;
    font-weight: 700;
    line-height: 24px;
  }

  h2 {
    font-size: 15px;
    font-weight: 700;
  }

  p {
    color: var(--ink-muted);
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--card);
  }

  header,
  label,
  .simulator-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  button,
  select,
  [type='text'] {
    height: 34px;
    padding: 0 10px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--card);
  }

  select,
  [type='text'] {
    width: 160px;
  }

  button {
    font-weight: 700;

    &:disabled {
      opacity: 0.45;
    }
  }

  .simulator-row > :first-child {
    flex: 1;
  }

  .simulator-primary {
    border: none;
    background: var(--accent);
    color: var(--card);
  }

  [role='switch'] {
    flex: none;
    width: 40px;
    height: 24px;
    border-radius: 12px;
    background: radial-gradient(circle, var(--card) 8px, transparent 9px) left /
      24px no-repeat var(--ink-muted);
    appearance: none;
    cursor: pointer;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }
}

.simulator-controls {
  display: grid;
  align-content: start;
  gap: 12px;
  overflow-y: auto;
  border-radius: 12px;
}

.simulator-switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px 28px;
}

.simulator-map {
  position: relative;
  height: 200px;
  overflow: hidden;
  border-radius: 8px;
}

.simulator-output {
  ol {
    overflow-y: auto;
  }

  li {
    display: grid;
    grid-template-columns: 84px minmax(0, 1fr);
    padding: 6px 0;
    border-top: 1px solid var(--page);
    color: var(--ink-muted);
    overflow-wrap: anywhere;
    white-space: pre-line;

    &[data-kind='speech'] {
      color: var(--ink);

      b {
        color: var(--accent);
      }
    }
  }
}

@media (min-width: 1180px) {
  .workbench .simulator {
    flex-basis: 780px;
    grid-template: auto minmax(0, 1fr) / 380px minmax(0, 1fr);
  }
}
