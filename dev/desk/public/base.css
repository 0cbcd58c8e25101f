@font-face {
  font-family: Rubik;
  font-weight: 400;
  src: url("/fonts/regular.ttf");
}
@font-face {
  font-family: Rubik;
  font-weight: 500;
  src: url("/fonts/medium.ttf");
}
@font-face {
  font-family: Rubik;
  font-weight: 700;
  src: url("/fonts/bold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-color: var(--borderStrong) transparent;
  scrollbar-width: thin;
}

html {
  background: linear-gradient(160deg, var(--background), var(--backgroundRaised)) fixed
    var(--background);
  color: var(--textSoft);
  color-scheme: dark;
  font:
    14px/1.45 Rubik,
    system-ui,
    sans-serif;
}

:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

h1,
h2,
strong {
  color: var(--text);
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 16px;
}
strong {
  font-weight: 500;
}
small {
  color: var(--textMuted);
  display: block;
  font-size: 13px;
}

button,
input,
select {
  background: var(--surfaceInset);
  border: 1px solid var(--border);
  border-radius: 10px;
  color: var(--text);
  font: inherit;
  min-height: 36px;
  padding: 0 12px;
}
input {
  flex: 1;
  min-width: 0;
}
input::placeholder {
  color: var(--textMuted);
}
option {
  background: var(--surfaceSolid);
}

button {
  background: var(--surfacePressed);
  cursor: pointer;
  flex: none;
  font-weight: 500;
  white-space: nowrap;
}
button:hover {
  border-color: var(--borderStrong);
}
button:active {
  opacity: 0.7;
}
button.primary {
  background: linear-gradient(90deg, var(--primaryGradient));
  border: 0;
}
button.copy {
  color: var(--accent);
  cursor: copy;
  font-variant-numeric: tabular-nums;
}

.segments {
  align-items: center;
  border: 0;
  display: flex;
  gap: 2px;
  padding: 0;
}
.segments legend {
  color: var(--textMuted);
  float: left;
  padding-inline-end: 10px;
}
.segments label {
  border-radius: 10px;
  cursor: pointer;
  font-weight: 500;
  padding: 8px 12px;
  position: relative;
}
.segments input {
  cursor: inherit;
  height: 100%;
  inset: 0;
  opacity: 0;
  position: absolute;
  width: 100%;
}
.segments label:has(:checked) {
  background: var(--surfacePressed);
  color: var(--accent);
}
.segments label:has([value="offline"]:checked, [value="hanging"]:checked) {
  background: var(--warning);
  color: var(--onBright);
}
