* {
  box-sizing: border-box;
}
:root {
  color-scheme: light dark;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--paper);
  color: var(--ink);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
main {
  max-width: 26rem;
  margin: 0 auto;
  padding: 24px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--paperRaised);
}
article {
  font:
    1.125rem/1.6 Georgia,
    serif;
}
h1 {
  margin: 8px 0 12px;
  font:
    500 1.75rem/1.2 Georgia,
    serif;
}
form {
  display: grid;
  gap: 12px;
}
form p {
  margin: 0 0 4px;
  color: var(--inkSoft);
}
form [role='alert'] {
  color: var(--critical);
}
label {
  font-size: 0.875rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: inherit;
  font:
    1rem system-ui,
    sans-serif;
}
input {
  margin-top: 4px;
  background: var(--paperInset);
}
button {
  font-weight: 600;
  cursor: pointer;
}
.primary {
  border: none;
  background: var(--accent);
  color: var(--inkInverse);
}
.label {
  margin: 0;
  color: var(--inkFaint);
  font-size: 0.7rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
