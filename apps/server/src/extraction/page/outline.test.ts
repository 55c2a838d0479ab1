import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { URL_OF_PAGE } from '../test/pages';
import { outlinePage } from './outline';
import { parsePage } from './parsePage';

const passagesOf = (html) => outlinePage(parsePage(html), URL_OF_PAGE).passages;
const linesOf = (html) => passagesOf(html).map(({ text }) => text);

describe('footnote markers', () => {
  it.each([
    '<sup><a href="#fn1">1</a></sup>',
    '<a href="#fn1"><sup>12</sup></a>',
    '<a href="#_ftn1">[1]</a>',
    '<a class="footnote-anchor" href="https://elsewhere.example/p#footnote-3">3</a>',
    '<a role="doc-noteref" href="notes.html">iv</a>',
    '<span class="footnote-ref">2</span>',
    '<sup>3</sup>',
    '<sup>3,4</sup>',
    '<sup>†</sup>',
    '<sup><a href="#r1">1</a>, <a href="#r2">2</a></sup>',
    '<sup><a href="#r1">1</a></sup><sup>,</sup><sup><a href="#r2">2</a></sup>',
    '<sup>[<i><a href="/help">citation needed</a></i>]</sup>',
    '[<a href="#r7">7</a>]',
    ' [<a href="#r7">7</a>, <a href="#r8">8</a>]',
    '<span style="vertical-align: super">5</span>',
    '<span class="sidenote">Or so the parish records claim.</span>',
    '[4][5]',
    '¹²',
  ])('are not read: %s', (marker) => {
    expect(linesOf(`<p>The mill closed.${marker} Nobody minded.`)).toEqual(['The mill closed. Nobody minded.']);
  });

  it.each([
    ['the 21<sup>st</sup> of May', 'the 21st of May'],
    ['au XIX<sup>e</sup> siècle', 'au XIXe siècle'],
    ['about 40 km<sup>2</sup> of CO<sub>2</sub>', 'about 40 km2 of CO2'],
    ['some 10<sup>6</sup> cells', 'some 10⁶ cells'],
    ['see table <a href="#t2">2</a> below', 'see table 2 below'],
    ['take rows[3] first', 'take rows[3] first'],
    ['it returns <code>[1, 2]</code>.', 'it returns [1, 2].'],
  ])('are not confused with %s', (markup, said) => {
    expect(linesOf(markup)).toEqual([said]);
  });
});

describe('a drop cap', () => {
  it.each([
    '<p><span class="drop-cap promo-face">S</span>now fell.',
    '<p><span class="dropcap">S</span>\n  now fell.',
    '<p><b><font size="7">S</font></b>now fell.',
    '<div class="dropcap">S</div><p>now fell.',
    '<div class="big">S</div><p>now fell.',
    '<p><span style="float:left;display:block">S</span>now fell.',
    '<p><img src="s.png" alt="S">now fell.',
    '<p><span aria-hidden="true">S</span><span class="sr-only">S</span>now fell.',
    '<p><span aria-hidden="true"><span class="dropcap">S</span>now</span><span class="visually-hidden">Snow</span> fell.',
  ])('joins its word: %s', (markup) => {
    expect(linesOf(markup)).toEqual(['Snow fell.']);
  });

  it('stays apart when it is a word', () => {
    expect(linesOf('<p><span class="dropcap">A</span> storm came.')).toEqual(['A storm came.']);
  });
});

describe('within a line', () => {
  it.each(['&shy;', '&#8203;', '&#8288;', '&#xfeff;', '&zwnj;', '&zwj;', '&lrm;', '<wbr>', '<!-- -->', '\u0007'])(
    '%j does not split a word',
    (mark) => {
      expect(linesOf(`foot${mark}bridge`)).toEqual(['footbridge']);
    },
  );

  it('keeps the joiners that shape a word', () => {
    expect(linesOf('क्\u200dष')).toEqual(['क्\u200dष']);
  });

  it('composes accents and evens out spaces', () => {
    expect(linesOf(' cafe\u0301&nbsp;\r\n <i> au </i> lait ')).toEqual(['café au lait']);
  });

  it.each([
    '<ruby>橋<rt>はし</rt></ruby>',
    '<ruby><rb>橋</rb><rp>(</rp><rt>はし</rt><rp>)</rp></ruby>',
    '<ruby>橋<rp>（<rt>はし<rp>）</ruby>',
    '<span class="ruby">橋<span class="rt">はし</span></span>',
  ])('says a word once, without its reading: %s', (word) => {
    expect(linesOf(`新しい${word}です。`)).toEqual(['新しい橋です。']);
  });

  it.each([
    '<span hidden>spam </span>',
    '<span style="DISPLAY : none !important">spam </span>',
    '<span style="font-size:0">spam </span>',
    '<span style="opacity: 0;">spam </span>',
    '<span style="position:absolute;left:-9999px">spam </span>',
    '<span class="screen-reader-text">(opens in a new tab) </span>',
    '<span aria-hidden="true">arrow_forward </span>',
    '<span class="k3">spam </span><style>/* traps */ .k3, .k4 { display: none }</style>',
    '<span class="a11y-text">(external site) </span>',
    '<span>(opens in new window) </span>',
    '<span class="tooltipText">A structure over a river </span>',
    '<span class="tip">spam </span><style>.tip { display: none } a:hover .tip { display: block }</style>',
    '<a href="#t=64">1:04</a> ',
    '[00:01:04] ',
    '<a href="https://t.example/x">t.example/Zx81kQ</a> ',
    '<span role="tooltip">A structure over a river </span>',
    '<span><img src="b.png"><a href="/a">Bridges</a><a href="/b">More on bridges</a></span>',
  ])('skips what is not shown: %s', (unseen) => {
    expect(linesOf(`<p>The new ${unseen}bridge.`)).toEqual(['The new bridge.']);
  });

  it.each([
    '<span class="hidden md:inline">oak </span>',
    '<span class="wide">oak </span><style>@media (max-width: 30em) { p { margin: 0 } .wide { display: none } }</style>',
    '<span style="font-size:0.9em">oak </span>',
  ])('keeps what is shown: %s', (seen) => {
    expect(linesOf(`<p>The new ${seen}bridge.`)).toEqual(['The new oak bridge.']);
  });
});

describe('minified markup', () => {
  it.each([
    '<h2>Timber</h2><p>Stone</p>',
    '<ul><li>Timber<ul><li>Stone</ul></ul>',
    '<dl><dt>Timber<dd>Stone</dl>',
    'Timber<br>Stone',
    'Timber<hr>Stone',
    '<div>Timber<div>Stone</div></div>',
    '<span style="display:block">Timber</span>Stone',
    '<style>.facts .fact { display: block }</style><p><span class="fact">Timber</span><span class="fact">Stone</span>',
    '<p><span class="block">Timber</span><span class="block">Stone</span>',
    '<pre>Timber\nStone</pre>',
  ])('keeps lines apart: %s', (markup) => {
    expect(linesOf(markup)).toEqual(['Timber', 'Stone']);
  });

  it('rejoins a sentence that a line break wraps, and parts a label from its sentence', () => {
    expect(linesOf('<b>Update:</b>The bridge is<br>open.')).toEqual(['Update: The bridge is open.']);
  });
});

describe('a table', () => {
  const rows = '<tr><td>North<td>12<td>1902<tr><td>South<td><td><p>1911</p>';
  const said = ['Span: North; Metres: 12; Built: 1902.', 'Span: South; Built: 1911.'];

  it.each([
    [`<tr><th>Span<th>Metres<th>Built${rows}`, said],
    [`<thead><tr><td>Span<td>Metres<td>Built</thead>${rows}`, said],
    [`<tr><td><b>Span</b><td><b>Metres</b><td><b>Built</b>${rows}`, said],
    ['<tr><th>Span<td>North<tr><th>Built<td>1902', ['Span: North.', 'Built: 1902.']],
    ['<tr><td><th>Old<th>New<tr><th>Deck<td>Elm<td>Oak', ['Deck: Old: Elm; New: Oak.']],
    [
      '<tr><th>Span<th>Part<tr><td rowspan="2">North<td>Deck<tr><td>Rail',
      ['Span: North; Part: Deck.', 'Span: North; Part: Rail.'],
    ],
    [
      '<tr><th rowspan="2">Span<th colspan="2">Size<tr><th>long<th>wide<tr><td>North<td>12<td>2',
      ['Span: North; Size long: 12; Size wide: 2.'],
    ],
  ])('says each cell with its column: %s', (markup, lines) => {
    expect(linesOf(`<table>${markup}</table>`)).toEqual(lines);
  });

  it.each([
    ['names no columns', rows],
    ['is too long to follow', `<tr><th>Span<th>Metres<th>Built${rows.repeat(50)}`],
  ])('is left out when it %s', (_, markup) => {
    expect(passagesOf(`<p>Spans:</p><table>${markup}</table>`)).toMatchObject([
      { text: 'Spans:', omittedAfter: ['table'] },
    ]);
  });
});

describe('a formula', () => {
  const math =
    '<math><semantics><mrow><msup><mi>x</mi><mn>2</mn></msup><mo>=</mo><mfrac><mn>1</mn><mn>4</mn></mfrac></mrow><annotation>x^2</annotation></semantics></math>';
  const tex = String.raw`{\displaystyle x^{2}=\frac{1}{4}}`;

  it.each([
    math,
    `<span><span style="display:none">${math}</span><img aria-hidden="true" alt="${tex}"></span>`,
    `<span><span>${math}</span><span aria-hidden="true">x2=41</span></span>`,
    `<mjx-container><mjx-math aria-hidden="true">x2</mjx-math><mjx-assistive-mml>${math}</mjx-assistive-mml></mjx-container>`,
    `<img class="latex" alt="${tex}">`,
  ])('is said once, without markup: %s', (markup) => {
    expect(linesOf(`<p>So ${markup} here.`)).toEqual(['So x² = 1/4 here.']);
  });
});

describe('a page that a browser puts together', () => {
  it.each([
    '<x-story><template shadowrootmode="open"><p>One<p>Two<p>Three</template></x-story>',
    '<x-story><template shadowrootmode="open"><slot name="top"></slot><p>Two</p><slot></slot></template><p>Three<p slot="top">One</x-story>',
    '<p>One</p><!--$?--><template id="B:0"></template><p>Wait</p><!--/$--><p>Three</p><div hidden id="S:0"><p>Two</div><script>$RC("B:0","S:0")</script>',
    '<p>One</p><template id="P:1"></template><p>Three</p><div hidden id="S:1"><p>Two</div><script>$RS("S:1","P:1")</script>',
  ])('is read in the order that it shows: %s', (markup) => {
    expect(linesOf(markup)).toEqual(['One', 'Two', 'Three']);
  });
});

describe('code', () => {
  it.each([
    '<pre><code>make all</code></pre>',
    '<pre>for (i = 0; i &lt; n; i++) { sum += a[i]; }</pre>',
    '<pre>$ make all\nnothing to be done</pre>',
    '<pre>SELECT name, span FROM bridges\nWHERE river IS NOT NULL\nORDER BY span;</pre>',
    '<pre class="language-python">import sys</pre>',
    '<div class="highlight"><pre><span>import</span> sys</pre></div>',
    '<div class="code-block"><div>let a</div><div>let b</div></div>',
    '<table class="highlight"><tr><td>1<td>total = sum(rows)</table>',
    '<p><code>cd site<br>make all</code></p>',
    '<p><code>curl -s https://example.com/api | jq .items</code></p>',
  ])('is skipped as a listing: %s', (listing) => {
    expect(linesOf(`<p>Run <code>make</code> now.</p>${listing}`)).toEqual(['Run make now.']);
  });

  it('is not confused with a story in plain text', () => {
    const wrapped =
      'It was nearly dark when the carrier set the two of us down at\nMarket Cross, and the inn was shut.';
    expect(linesOf(`<pre>${wrapped}\n\nWe walked on.</pre>`)).toEqual([wrapped.replace('\n', ' '), 'We walked on.']);
  });
});

describe('structure', () => {
  it('tells headings, quotes and list items from paragraphs', () => {
    const kinds = passagesOf('<h2>One</h2><p>Two<blockquote><p>Three</blockquote><ol><li>Four').map(({ kind }) => kind);
    expect(kinds).toEqual(['heading', 'paragraph', 'quote', 'item']);
  });

  it('keeps every word and marks exactly the bold ones, whatever the spacing', () => {
    const space = fc.constantFrom(' ', '\n  ', '&nbsp;', ' &shy; ');
    const piece = fc.record({
      word: fc.constantFrom('oak', 'été', '橋', '𝒜'),
      tag: fc.constantFrom('b', 'strong', 'i', 'span'),
      space,
      inside: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(piece, { minLength: 1 }), (pieces) => {
        const html = pieces.map(({ word, tag, space, inside }) =>
          inside ? `<${tag}>${space}${word}${space}</${tag}>` : `<${tag}>${word}</${tag}>${space}`,
        );
        const [{ text, bold }] = passagesOf(html.join(''));
        const wordsOf = (some) => some.map(({ word }) => word).join(' ');
        expect(text).toBe(wordsOf(pieces));
        expect(bold.map(({ from, to }) => text.slice(from, to)).join(' ')).toBe(
          wordsOf(pieces.filter(({ tag }) => tag === 'b' || tag === 'strong')),
        );
      }),
      { seed: 7 },
    );
  });
});
