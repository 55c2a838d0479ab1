/**
 * The open page's HTML without scripts or anything the listener typed; undefined for a PDF or an image.
 * The browser runs this function's source inside the page, so it can use nothing from outside its own body.
 */
export function copyOpenPage(): string | undefined {
  if (!document.contentType.includes('html')) return undefined;

  const code = 'script, noscript, template, iframe, object, embed';
  const typed = 'input, textarea, select, output, [contenteditable]:not([contenteditable="false"])';
  const secrets = 'meta[name*="csrf" i], meta[name*="token" i]';
  const page = document.cloneNode(true) as Document;

  function strip(copy: ParentNode): void {
    for (const element of copy.querySelectorAll([code, typed, secrets].join())) element.remove();
    for (const element of copy.querySelectorAll('*')) {
      for (const { name, value } of [...element.attributes]) {
        const isInlined = /(?:href|src|srcset|action)$/.test(name) && /^\s*(?:javascript|data):/i.test(value);
        if (isInlined || /^(?:on|value$|nonce$)/.test(name)) element.removeAttribute(name);
      }
    }
  }

  function asTemplate(root: ShadowRoot): HTMLTemplateElement {
    const template = page.createElement('template');
    template.setAttribute('shadowrootmode', 'open');
    for (const node of root.childNodes) template.content.append(page.importNode(node, true));
    finishCopy(root, template.content);
    // Every instance of a component repeats its styles, which could take a page over the size limit.
    for (const style of template.content.querySelectorAll('style')) style.remove();
    return template;
  }

  // Cloning leaves shadow roots out, so each host's twin is found by its place.
  function finishCopy(original: ParentNode, copy: ParentNode): void {
    const twins = copy.querySelectorAll('*');
    strip(copy);
    original.querySelectorAll('*').forEach(({ shadowRoot }, place) => {
      if (shadowRoot instanceof ShadowRoot) twins[place]?.prepend(asTemplate(shadowRoot));
    });
  }

  finishCopy(document, page);
  return `<!doctype html>${page.documentElement.outerHTML}`;
}
