import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { URL_OF_PAGE } from '../test/pages';
import { parsePage } from './dom';
import { outlinePage } from './outline';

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
    '<pre>Timber\nStone</pre>',
  ])('keeps lines apart: %s', (markup) => {
    expect(linesOf(markup)).toEqual(['Timber', 'Stone']);
  });

  it('reads a table row as one line', () => {
    expect(linesOf('<table><tr><th>Span<th>Metres<tr><td>North <td><td>12</table>')).toEqual([
      'Span, Metres',
      'North, 12',
    ]);
  });

  it('rejoins a sentence that a line break wraps, and parts a label from its sentence', () => {
    expect(linesOf('<b>Update:</b>The bridge is<br>open.')).toEqual(['Update: The bridge is open.']);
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
