body {
  align-items: start;
  display: flex;
  gap: 24px;
  margin: auto;
  max-width: 1560px;
  padding: 16px 24px;
}

.phone {
  background: var(--background);
  border: 9px solid var(--black);
  border-radius: 36px;
  box-shadow:
    0 0 0 1px var(--borderStrong),
    0 24px 60px var(--scrim);
  box-sizing: content-box;
  display: grid;
  flex: none;
  height: min(844px, 100vh - 50px);
  overflow: hidden;
  position: sticky;
  top: 16px;
  width: 390px;
}
.phone iframe {
  border: 0;
  height: 100%;
  width: 100%;
}
.phone p {
  padding: 40px;
  place-self: center;
  text-align: center;
}

main {
  align-items: start;
  display: grid;
  flex: 1;
  gap: 14px;
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

header {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  grid-column: 1 / -1;
}
header img {
  border-radius: 10px;
}
header h1 {
  flex: 1;
  white-space: nowrap;
}
header h1 span {
  color: var(--textMuted);
  font-weight: 400;
}

.column,
.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 18px;
  gap: 10px;
  padding: 16px;
}
.row {
  align-items: center;
  display: flex;
  gap: 10px;
  justify-content: space-between;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.buttons button {
  flex: auto;
  padding: 0 8px;
}

#toast {
  background: var(--text);
  border-radius: 12px;
  bottom: 24px;
  color: var(--onBright);
  font-weight: 500;
  left: 50%;
  padding: 10px 18px;
  position: fixed;
  translate: -50%;
}
#toast:empty {
  opacity: 0;
  pointer-events: none;
}

dialog {
  background: var(--surfaceSolid);
  border: 1px solid var(--border);
  border-radius: 22px;
  margin: auto;
  padding: 24px;
  text-align: center;
}
dialog::backdrop {
  background: var(--scrim);
}

@media (width < 1200px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 820px) {
  body {
    align-items: stretch;
    flex-direction: column;
    padding: 12px;
  }
  .phone {
    align-self: center;
    max-width: calc(100% - 18px);
    position: static;
  }
}
