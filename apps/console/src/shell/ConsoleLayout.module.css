.sidebar {
  --focus-colour: var(--colour-on-primary);

  display: flex;
  flex-direction: column;
  padding: 0 12px;
  background: var(--colour-primary);
  color: var(--colour-on-primary);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: 3.5rem;
  padding-left: 8px;
}

.menuButton {
  display: grid;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
}

.menu {
  display: none;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  gap: 16px;
  padding-bottom: 12px;

  &[data-open='true'] {
    display: flex;
  }
}

.main {
  width: 100%;
  max-width: 100rem;
  margin-inline: auto;
  padding: 16px;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 10;
  padding: 12px 24px;
  border-radius: var(--mantine-radius-sm);
  background: var(--colour-surface);
  color: var(--colour-primary);
  font-weight: 600;

  &:not(:focus) {
    opacity: 0;
    translate: 0 -200%;
  }
}

@media screen and (width >= 62em) {
  .layout {
    display: grid;
    grid-template-columns: 14rem minmax(0, 1fr);
    background: linear-gradient(to right, var(--colour-primary) 14rem, transparent 0);
  }

  .sidebar {
    position: sticky;
    top: 0;
    height: 100dvh;
  }

  .brand {
    height: 4.625rem;
  }

  .menuButton {
    display: none;
  }

  .menu {
    display: flex;
    min-height: 0;
  }

  .main {
    padding: 22px 26px;
  }
}

@media print {
  .main {
    padding: 0;
  }
}
