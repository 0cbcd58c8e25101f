.steps {
  counter-reset: step;
  display: grid;
  gap: 2px;
  padding: 0;
}
.steps li {
  align-items: center;
  counter-increment: step;
  display: grid;
  gap: 10px;
  grid-template-columns: 24px 1fr auto;
  min-height: 36px;
}
.steps li::before {
  background: var(--surfacePressed);
  border-radius: 50%;
  color: var(--accent);
  content: counter(step);
  font: 500 12px/24px Rubik;
  text-align: center;
}

.list {
  list-style: none;
  max-height: 272px;
  overflow-y: auto;
  padding: 0;
}
.list li {
  align-items: center;
  display: flex;
  gap: 12px;
  padding: 8px 0;
}
.list li + li {
  border-top: 1px solid var(--border);
}
.list .text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.list .empty {
  color: var(--textMuted);
  height: 100%;
  justify-content: center;
  text-align: center;
}
#messages {
  height: 224px;
}
#stickers {
  height: 272px;
}
#stickers .text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.thumbnail {
  border: 0;
  cursor: zoom-in;
  display: flex;
  overflow: hidden;
  padding: 0;
}
.badge {
  border-radius: 6px;
  color: var(--onBright);
  font-size: 13px;
  font-weight: 700;
  margin-inline-end: 8px;
  padding: 1px 7px;
}

#sticker-image {
  border-radius: 12px;
}
#sticker-code {
  color: var(--text);
  font-size: 36px;
  font-weight: 700;
  letter-spacing: 6px;
  margin: 8px 0;
}

#clock {
  color: var(--accent);
  font-size: 16px;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

#inspection-result:not(:empty) {
  background: var(--surfaceInset);
  border-radius: 10px;
  padding: 10px 12px;
}
#inspection-result:empty {
  margin-top: -10px;
}

.success {
  color: var(--success);
}
.failure,
#server-error {
  color: var(--danger);
}
