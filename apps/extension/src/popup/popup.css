* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  width: 340px;
  margin: auto;
  background: var(--paper);
  color: var(--ink);
  font: 15px/22px var(--sans);
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 20px;
  border-bottom: 1px solid var(--hairline);
  font: 500 20px/24px var(--serif);
}

h1 {
  margin-bottom: 4px;
  font: 500 22px/28px var(--serif);
}

p,
summary,
footer {
  color: var(--inkSoft);
  font-size: 13px;
  line-height: 18px;
  overflow-wrap: anywhere;
}

main > * {
  padding: 20px;
}

label {
  display: block;
  margin: 16px 0 8px;
  font: 600 13px/16px var(--sans);
}

input,
button {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 10px;
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--paperInset);
  color: inherit;
  &:focus-visible {
    outline-offset: -1px;
  }
}

summary {
  width: fit-content;
  margin-top: 4px;
  padding: 8px 0;
  cursor: pointer;
}

[role='alert'] {
  margin: 8px 0 12px;
  color: var(--critical);
}

button {
  border: 0;
  background: var(--accent);
  color: var(--inkInverse);
  font-weight: 600;
  cursor: pointer;
  &:hover,
  [aria-busy] & {
    background: color-mix(in srgb, var(--accent) 80%, var(--ink));
  }
  [aria-busy] & {
    cursor: progress;
  }
  &.plain {
    background: none;
    color: var(--accent);
  }
  &.plain:hover {
    background: var(--accentWash);
  }
  & + & {
    margin-top: 8px;
  }
}

[role='status'] {
  padding: 4px 0 20px;
  text-align: center;
  svg {
    width: 56px;
    height: 56px;
    margin-bottom: 8px;
    padding: 14px;
    border-radius: 50%;
    fill: none;
    stroke: currentColor;
    stroke-width: 1.75;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  p {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

[data-tone='positive'] svg {
  background: var(--positiveWash);
  color: var(--positive);
}

[data-tone='caution'] svg {
  background: var(--cautionWash);
  color: var(--caution);
}

[data-tone='critical'] svg {
  background: var(--criticalWash);
  color: var(--critical);
}

[data-tone='busy'] svg {
  background: var(--accentWash);
  color: var(--accent);
  @media (prefers-reduced-motion: no-preference) {
    animation: turn 1s linear infinite;
  }
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
}

#report-action {
  margin-bottom: 16px;
}

footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 4px -20px -20px;
  padding: 4px 8px 4px 20px;
  border-top: 1px solid var(--hairline);
  white-space: nowrap;
  span {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  button {
    width: auto;
  }
}
