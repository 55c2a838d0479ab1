/**
 * The open page's HTML without scripts or anything the listener typed; undefined for a PDF or an image.
 * The browser runs this function's source inside the page, so it can use nothing from outside its own body.
 */
export function copyOpenPage(): string | undefined {
  if (!document.contentType.includes('html')) return undefined;

  const code = 'script, noscript, template, iframe, object, embed';
  const typed = 'input, textarea, select, output, [contenteditable]:not([contenteditable="false"])';
  const secrets = 'meta[name*="csrf" i], meta[name*="token" i]';
  const copy = document.cloneNode(true) as Document;
  for (const element of copy.querySelectorAll([code, typed, secrets].join())) element.remove();

  for (const element of copy.querySelectorAll('*')) {
    for (const { name, value } of [...element.attributes]) {
      const isInlined = /(?:href|src|srcset|action)$/.test(name) && /^\s*(?:javascript|data):/i.test(value);
      if (isInlined || /^(?:on|value$|nonce$)/.test(name)) element.removeAttribute(name);
    }
  }
  return `<!doctype html>${copy.documentElement.outerHTML}`;
}
