import { describe, expect, it } from 'vitest';
import {
  extract,
  first,
  HEADLINE,
  heard,
  interruptedBy,
  linkedData,
  page,
  paragraphs,
  second,
  story,
  third,
} from '../test/pages';

const chatter =
  'I have lived here for forty years, and in all that time nobody has once asked me what I think about anything. ';

describe('in the middle of an article', () => {
  it.each([
    '<figure><img src="a.jpg"><figcaption>The weir at dawn.</figcaption></figure>',
    '<figure><picture><img src="a.jpg"></picture><div>The weir at dawn.</div></figure>',
    '<div class="wp-caption"><img src="a.jpg"><p class="wp-caption-text">The weir at dawn.</p></div>',
    '<div class="x1"><img src="a.jpg"><span>The weir at dawn</span></div>',
    '<div class="photo"><img src="a.jpg"><p>The weir at dawn, seen from the north bank.</p><p>Ann Pike</p></div>',
    '<table><tr><td><img src="a.jpg"><tr><td class="tr-caption">The weir at dawn.</table>',
    '<p><img src="a.jpg"></p><p><em>The weir at dawn.</em></p>',
    '<p><img src="a.jpg"><br><small>The weir at dawn.</small></p>',
    '<p><span class="imageCaption">The weir at dawn.</span> <span class="credit">Ann Pike for the Courier</span></p>',
    '<p>Photo by Ann Pike</p>',
    '<p>Foto: Anna Hecht/dpa</p>',
  ])('a caption or credit is dropped: %s', (markup) => {
    expect(heard(interruptedBy(markup))).toEqual(story);
  });

  it.each([
    '<p>ADVERTISEMENT</p>',
    '<div>– Anzeige –</div>',
    '<p>Story continues below advertisement</p>',
    '<p>Advertisement - Continue Reading Below</p>',
    '<div class="adSlot"><p>Mattresses are half price until Sunday.</p></div>',
    '<div data-ad-unit="mid"><p>Mattresses are half price until Sunday.</p></div>',
    '<div><span>Sponsored</span><p>Mattresses are half price until Sunday.</p></div>',
    '<div><h3>The Weekly Wade</h3><p>River news, every Friday morning.</p><form><input type="email"></form></div>',
    '<div><h3>The Weekly Wade</h3><p>Sign up for our newsletter and never miss a story.</p></div>',
    '<p><em>Sign up for our free newsletter <a href="/n">here</a>.</em></p>',
    '<div><p>We use cookies to improve the site.</p><button>Agree</button></div>',
    '<p><b>Read more:</b> <a href="/mill">The mill is for sale</a></p>',
    '<p>À lire aussi : <a href="/moulin">Le moulin est à vendre</a></p>',
    '<h3>Related stories</h3><ul><li><a href="/a">The mill is for sale</a><li><a href="/b">Ducks return</a></ul>',
    '<section><h4>Elsewhere</h4><a href="/a">The mill is for sale</a><br><a href="/b">Ducks return to the pond</a></section>',
    '<div><img src="m.jpg"><h3><a href="/mill">The mill is for sale</a></h3><p>Its owners are retiring.</p></div>',
    '<aside><p>The valley has eleven bridges in all.</p></aside>',
    '<div class="share-bar">Tell a friend about this story.</div>',
    '<div aria-hidden="true"><p>Slide one of four.</p></div>',
    '<noscript><p>Turn on scripts to see the map.</p></noscript>',
  ])('site clutter is dropped: %s', (markup) => {
    expect(heard(interruptedBy(markup))).toEqual(story);
  });

  it.each([
    '<blockquote>Children from the primary school were the first to cross</blockquote>',
    '<div class="pull-quote"><p>“They raised it by half a metre”</p><p>Ann Pike, engineer</p></div>',
    '<figure><blockquote><p>They raised it … enough for the worst winter on record.</p></blockquote></figure>',
    '<h3>‘Several of them had never walked to lessons’</h3>',
    '<p><strong>Carpenters built the new deck from oak that had fallen.</strong></p>',
    '<blockquote>“Two had stopped to count the ducks.” — A teacher</blockquote>',
  ])('a pull quote is dropped: %s', (markup) => {
    expect(heard(interruptedBy(markup))).toEqual(story);
  });

  it.each([
    ['blockquote class="pullquote"', 'We thought we would never see it finished.'],
    ['h2', 'Children from the primary school'],
    ['h2 id="social-life"', 'Social life'],
    ['h2', 'Sources'],
    ['h2', 'Advertising'],
    ['p', 'No.'],
    ['p', 'Ann Pike is a retired editor who led the campaign for it.'],
    ['p', 'Sign up for our newsletter and win a ham, said the poster on the bridge, and half of the village did.'],
    ['p', 'An advertisement for carpenters drew sixty replies.'],
    ['p', '“Subscribe to our newsletter,” the mayor told the crowd.'],
    ['p', 'Photos by villagers helped the carpenters to copy the old railing.'],
    ['p class="has-social-background-color"', 'The work cost less than expected.'],
  ])('<%s> keeps “%s”', (tag, text) => {
    expect(heard(interruptedBy(`<${tag}>${text}</${tag.split(' ')[0]}>`))).toEqual([first, text, second, third]);
  });

  it('a refrain is heard every time', () => {
    const refrain = 'Over the water and home again';
    expect(heard(interruptedBy(`<blockquote>${refrain}<br>Sang the miller<br>${refrain}</blockquote>`))).toEqual([
      first,
      refrain,
      'Sang the miller',
      refrain,
      second,
      third,
    ]);
  });
});

describe('around an article', () => {
  it.each([
    ['a byline and a date', page(`<p>By Ann Pike</p><p>March 3, 2021</p>${paragraphs()}`)],
    ['the title again', page(`<h2>${HEADLINE}</h2>${paragraphs()}`)],
    ['sign-offs', page(`${paragraphs()}<p>Tom Reed contributed to this report.</p><p>Follow Ann Pike on Twitter.</p>`)],
    ['sources', page(`${paragraphs()}<h2>References</h2><ol><li>Pike, A. (2019). Bridges of the valley.</ol>`)],
    [
      'comments that are far longer',
      page(`${paragraphs()}<div id="comments">${`<div><p>${chatter.repeat(4)}</div>`.repeat(20)}</div>`),
    ],
    [
      'unnamed comments',
      page(
        `<div>${paragraphs()}</div><section><h2>12 comments</h2>${`<div><b>Tom</b><p>${chatter}</div>`.repeat(12)}</section>`,
      ),
    ],
    [
      'a newsletter’s footer',
      page(
        `${paragraphs()}<div><p>You are getting this because you joined our list.</p><p>The Courier, 2 Mill Lane</p><p>Too many? You can <a href="/out">unsubscribe</a>.</p></div>`,
      ),
    ],
    ['the next story', page().replace('</main>', `<article><h2>Letters</h2><p>${chatter.repeat(8)}</article></main>`)],
    [
      'a wordy consent notice',
      page().replace('<main>', `<div id="cookie-banner"><p>${chatter.repeat(40)}</div><main>`),
    ],
  ])('%s is left out', (_, html) => {
    expect(heard(html)).toEqual(story);
  });

  it('the standfirst is kept', () => {
    const standfirst = 'A village that was cut in two by a flood is whole again.';
    const header = `<p class="dek">${standfirst}</p><div class="byline">Ann Pike</div>`;
    expect(heard(page(`${header}<div>${paragraphs()}</div>`))).toEqual([standfirst, ...story]);
  });
});

describe('the whole article is found', () => {
  const advert = '<div class="ad">Advertisement</div>';
  const [opening, closing] = ['It took one night to fall.', 'The ducks stayed.'];
  const whole = [opening, ...story, closing];
  const parts = [[opening], story, [closing]].map(paragraphs);
  const pageData = (props) => `<script type="application/json">${JSON.stringify({ props })}</script>`;
  const bare = (body) => `<title>${HEADLINE}</title><h1>${HEADLINE}</h1>${body}`;

  it.each([
    [
      'in like wrappers between adverts',
      page(parts.map((part) => `<section><div class="text">${part}</div></section>`).join(advert)),
    ],
    [
      'in unlike wrappers',
      page(parts.map((part, nth) => `<div class="${['intro', 'middle', 'end'][nth]}">${part}</div>`).join(advert)),
    ],
    [
      'at different depths',
      page(`${parts[0]}${advert}<div><div>${parts[1]}</div></div>${advert}<div>${parts[2]}</div>`),
    ],
    [
      'in like wrappers at different depths',
      bare(
        `<div class="copy">${parts[0]}</div><div><div class="copy">${parts[1]}</div>${advert}</div><div class="copy">${parts[2]}</div>`,
      ),
    ],
    ['in a wrapper named like clutter', bare(`<div class="sidebar-layout share-enabled">${parts.join('')}</div>`)],
    ['inside a form', bare(`<form><input name="q">${parts.join('')}</form>`)],
    ['in a layout table', bare(`<table><tr><td><a href="/">Home</a><td><font>${whole.join('<br><br>')}</table>`)],
    ['after a link left open', bare(`<p><a href="/">Home${parts.join('')}`)],
    ['with tags left open', bare(whole.map((text) => `<P><FONT face=serif>${text}`).join('\r\n'))],
    ['in the entries of a live report', page(whole.map((text) => `<article><p>${text}</p></article>`).join(''))],
    ['where a script was to reveal it', bare(`<p>Loading…</p><div hidden>${parts.join('')}</div>`)],
    ['in a copy for browsers without scripts', bare(`<div id="app"></div><noscript>${parts.join('')}</noscript>`)],
    [
      'in a framework’s data as HTML',
      bare(pageData({ post: { bodyHtml: parts.join('') }, related: [{ body: chatter.repeat(20) }] })),
    ],
    [
      'in a framework’s data as blocks',
      bare(pageData({ body: whole.map((text) => ({ _type: 'block', children: [{ text }] })) })),
    ],
    [
      'in a script’s state, beside a longer story',
      bare(
        `<script>window.__STATE__ = ${JSON.stringify({
          posts: [
            { title: 'Letters', text: chatter.repeat(20) },
            { title: HEADLINE, text: whole.join('\n') },
          ],
        })};</script>`,
      ),
    ],
    ['in linked data as text', bare(linkedData({ articleBody: whole.join('\n\n') }))],
    ['in linked data as HTML', bare(linkedData({ articleBody: parts.join('') }))],
    [
      'in linked data with raw line breaks',
      bare(linkedData({ articleBody: whole.join('\n') }).replaceAll('\\n', '\n')),
    ],
    [
      'in a graph of linked data',
      bare(
        `<script type="application/ld+json">{oops</script>${linkedData({ '@type': 'WebSite', '@graph': [{ '@type': ['BlogPosting'], articleBody: whole }] })}`,
      ),
    ],
  ])('%s', (_, html) => {
    expect(heard(html)).toEqual(whole);
  });

  it('behind a "Read more" button', () => {
    const rest = chatter.repeat(12).trim();
    expect(heard(page(`${paragraphs()}<button>Read more</button><div style="display:none"><p>${rest}</div>`))).toEqual([
      ...story,
      rest,
    ]);
  });

  it('in a list article whose headings link to other pages of the site', () => {
    const entries = [second, third].map(
      (text, nth) => `<div><h2><a href="/${nth}">Bridge ${nth}</a></h2><p>${text}</div>`,
    );
    expect(heard(page(`<p>${first}</p>${entries.join('')}`))).toEqual([first, 'Bridge 0', second, 'Bridge 1', third]);
  });

  it('when it opens and closes like a credit', () => {
    const texts = [
      'Published in 1851, the map shows a ford.',
      ...story,
      'Credit: it is the one thing the mill never gave.',
    ];
    expect(heard(page(paragraphs(texts)))).toEqual(texts);
  });

  it.each(['You got this!', 'I can unsubscribe from most things, but not from the weather.'])(
    'down to “%s”',
    (ending) => {
      expect(heard(page(paragraphs([...story, ending])))).toEqual([...story, ending]);
    },
  );

  it('in a novel of many chapters and short speeches', () => {
    const chapters = Array.from({ length: 150 }, (_, nth) => [
      `Chapter ${nth}`,
      first,
      '“Who goes there?”',
      'Nobody came.',
      second,
    ]);
    const html = chapters.map(
      ([heading, ...texts]) => `<div class="chapter"><h2>${heading}</h2>${paragraphs(texts)}</div><hr>`,
    );
    expect(heard(bare(html.join('')))).toEqual(chapters.flat());
  });

  it('in a poem of short lines', () => {
    const lines = Array.from({ length: 20 }, (_, nth) => `The river runs past mill ${nth}`);
    expect(heard(page(`<div><p>${lines.join('<br>')}</p></div>`))).toEqual(lines);
  });

  it('from an opening list in a wrapper of its own', () => {
    const items = ['Oak', 'Iron', 'Rope', 'Tar'];
    const html = page(
      `<div class="needs"><h2>Materials</h2><ul><li>${items.join('<li>')}</ul></div><div>${paragraphs()}</div>`,
    );
    expect(heard(html)).toEqual(['Materials', ...items, ...story]);
  });

  it('down to a closing list', () => {
    expect(heard(page(`${paragraphs()}<h2>Materials</h2><ul><li>Oak<li>Iron</ul>`))).toEqual([
      ...story,
      'Materials',
      'Oak',
      'Iron',
    ]);
  });
});

describe('a part that sites set apart is heard', () => {
  const letter = 'The water is in the kitchen again, and I have carried the hens upstairs to bed.';

  it.each([
    [
      '<aside class="key-points"><ul><li>The deck is higher<li>The oak is local</ul></aside>',
      ['The deck is higher', 'The oak is local'],
    ],
    ['<div><span class="block">Oak used</span><span class="block">Nine trees</span></div>', ['Oak used', 'Nine trees']],
    [`<figure><img src="a.jpg"></figure><p><em>${letter}</em></p>`, [letter]],
    [
      `<h2><button aria-expanded="false" aria-controls="more">The flood</button></h2><div id="more" hidden><p>${letter}</p></div>`,
      ['The flood', letter],
    ],
    [
      `<div class="transcript"><div><div><b class="speaker">Ann</b> <a href="#t=4">00:04</a></div><p>${letter}</p></div></div>`,
      ['Ann', letter],
    ],
    [
      `<div class="social-embed"><blockquote><p>${letter} <a href="https://t.example/1">pic.t.example/8hGt2</a></p></blockquote></div>`,
      [letter],
    ],
    [
      '<div class="ingredients"><ul><li><input type="checkbox">2 <a href="/eggs">large eggs</a><li><input type="checkbox">Salt</ul></div>',
      ['2 large eggs', 'Salt'],
    ],
  ])('%s', (markup, lines) => {
    expect(heard(interruptedBy(markup))).toEqual([first, ...lines, second, third]);
  });
});

describe('what is left out is marked at its place', () => {
  it.each([
    ['<pre><code>make all</code></pre>', ['code']],
    ['<div><button>Copy</button><pre><code>make all</code></pre></div><pre><code>make test</code></pre>', ['code']],
    [`<pre><code>make</code></pre><table>${'<tr><td>1<td>2<td>3'.repeat(3)}</table>`, ['code', 'table']],
  ])('%s', (markup, omitted) => {
    expect(extract(interruptedBy(markup)).blocks.map(({ omittedAfter }) => omittedAfter)).toEqual([
      omitted,
      undefined,
      undefined,
    ]);
  });
});
