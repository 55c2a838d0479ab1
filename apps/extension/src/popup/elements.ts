export function element(selector: string): HTMLElement {
  const found = document.querySelector<HTMLElement>(selector);
  if (!found) throw new Error(`The popup has no ${selector}`);
  return found;
}

export function field(selector: string): HTMLInputElement {
  return element(selector) as HTMLInputElement;
}

export function showView(selector: '#email-step' | '#code-step' | '#report'): void {
  for (const view of document.querySelectorAll<HTMLElement>('main > *')) view.hidden = !view.matches(selector);
  element(selector).querySelector('input')?.focus();
}
