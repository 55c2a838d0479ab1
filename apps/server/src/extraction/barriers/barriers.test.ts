import { describe, expect, it } from 'vitest';
import { extract, first, heard, linkedData, obstacle, page, paragraphs, second, story } from '../test/pages';

const notFree = (fields = {}) => linkedData({ isAccessibleForFree: 'False', ...fields });
const lockedPart = notFree({ hasPart: { isAccessibleForFree: false, cssSelector: '.members-part' } });

describe('a paywall', () => {
  it.each([
    '<p>Subscribe to keep reading.</p>',
    '<div><h2>Want the rest of this story?</h2><p>Plans start at $4 a month.</p><a href="/join">Become a member</a></div>',
    '<div><h2>This post is for paid subscribers</h2><a href="/join">Join</a></div>',
    '<aside><p>Create a free account to read the full article.</p></aside>',
    '<div><p>You have reached your monthly article limit.</p></div>',
    '<div class="regwall"><a href="/in">Log in</a></div>',
    '<div class="paywall"><p>Good reporting costs money. Try a month for one pound.</p><a href="/offer">See offers</a></div>',
    '<div><p>Jetzt mit einem Abo weiterlesen</p></div>',
    '<p>La suite est réservée aux abonnés.</p>',
    '<div>この記事は会員限定です。</div>',
  ])('is recognised by its prompt: %s', (prompt) => {
    expect(() => extract(page(paragraphs() + prompt))).toThrow(obstacle('paywall'));
  });

  it.each([
    ['a long teaser', page(`${paragraphs().repeat(12)}<div><p>Sign in to continue reading.</p></div>`)],
    ['far fewer words than declared', page(paragraphs(), notFree({ wordCount: '2,400' }))],
    ['text that trails off', page(paragraphs([first, second, 'But then the…']), notFree())],
    ['a locked part that is empty', page(`${paragraphs()}<div class="members-part"></div>`, lockedPart)],
    [
      'a whole copy that only search engines are meant to see',
      page(`<p>${first}</p><p>Subscribe to read on.</p>`, notFree({ articleBody: story.join('\n').repeat(3) })),
    ],
  ])('is recognised with %s', (_, html) => {
    expect(() => extract(html)).toThrow(obstacle('paywall'));
  });

  it.each([
    ['a not-free mark', page(paragraphs(), notFree())],
    [
      'a not-free mark and all the declared words',
      page(`<div class="paywall">${paragraphs()}</div>`, notFree({ wordCount: 100 })),
    ],
    ['its locked part in place', page(`<div class="members-part">${paragraphs()}</div>`, lockedPart)],
    [
      'a hidden prompt',
      page(`${paragraphs()}<div class="paywall" hidden>Subscribe to continue reading.</div>`, notFree()),
    ],
    [
      'comments for subscribers',
      page(`${paragraphs()}<div class="paywall comments">Subscribers only</div>`, notFree()),
    ],
    [
      'a link to a paid story',
      page(`${paragraphs()}<p><a href="/mill">Subscribers only: why the old mill is up for sale again</a></p>`),
    ],
    ['a plain appeal', page(`${paragraphs()}<div class="promo">Subscribe today and support local news.</div>`)],
  ])('is not assumed of a whole article with %s', (_, html) => {
    expect(heard(html)).toEqual(story);
  });

  it.each([
    'Readers tire of the words “subscribe to continue reading”, the editor said.',
    'Few visitors stay once a site has asked them to sign in to continue reading halfway down the page.',
    'Subscribe to keep reading, it says, and I close the tab.',
    'Members of the council will read the full story of the flood at their next meeting.',
  ])('is not assumed of an article that ends: %s', (ending) => {
    expect(heard(page(`<div class="paywall">${paragraphs([...story, ending])}</div>`, notFree()))).toEqual([
      ...story,
      ending,
    ]);
  });
});

describe('a bot check', () => {
  const padding =
    '<p>This takes only a few seconds, and you will then be sent on to the page that you asked for.</p>'.repeat(5);

  it.each([
    '<title>Just a moment…</title><meta name="robots" content="noindex">',
    '<title>valleycourier.example</title><h1>Please confirm that you are not a robot</h1><div class="g-recaptcha"></div>',
    '<title>Sorry</title><p>We have seen unusual traffic from your network. Press and hold the button to go on.</p>',
    '<title>Hold on</title><meta name="robots" content="noindex"><form action="/challenge"></form>',
    '<title>Sicherheitsprüfung</title><p>Bitte bestätigen Sie, dass Sie ein Mensch sind.</p>',
  ])('is refused however wordy: %s', (check) => {
    expect(() => extract(check + padding)).toThrow(obstacle('bot-check'));
  });

  it('is not confused with an article about bot checks', () => {
    const opening =
      'Sites ask you to prove you are human whenever they see unusual traffic, and the council is no exception.';
    expect(heard(page(`${paragraphs([opening, ...story])}<div class="g-recaptcha"></div>`))).toEqual([
      opening,
      ...story,
    ]);
  });

  it('is not confused with a bare essay that is titled like one', () => {
    const opening = 'Verify you are human. I read that ten times a day, and my unusual traffic is one weather report.';
    const html = `<title>Are you human?</title><h1>Are you human?</h1>${paragraphs([opening, ...story])}`;
    expect(heard(html)).toEqual([opening, ...story]);
  });
});

describe('a wall in place of the article', () => {
  const tracking = [
    'This site and its 80 partners keep cookies on your device, and use personal data to choose the adverts that you see.',
    'You may take back your consent whenever you wish, by opening the privacy page at the foot of any story.',
  ];
  const offers = [
    'A subscription opens every story that we publish, and the archive back to 1902, on all of your screens.',
    'It costs four pounds a month after the first month, which is free. You may cancel on any day.',
  ];

  it.each([
    ['consent-wall', `<title>Valley Courier</title>${paragraphs(tracking)}<button>I agree</button>`],
    [
      'consent-wall',
      `<title>Talbote</title><p>Wir und unsere Partner verarbeiten personenbezogene Daten und setzen Cookies. Ihre Einwilligung können Sie jederzeit widerrufen.</p><a href="/ok">Zustimmen</a>`,
    ],
    ['paywall', `<title>Valley Courier</title><h1>Become a member</h1>${paragraphs(offers)}`],
    ['paywall', `<title>Our offers</title>${paragraphs(offers)}<a href="/pay">Start now</a>`],
    [
      'paywall',
      `<title>Log in | Courier</title><p>${'Log in to your account to go on. '.repeat(9)}</p><input type="password">`,
    ],
  ])('is named as a %s: %#', (kind, html) => {
    expect(() => extract(html)).toThrow(obstacle(kind));
  });

  it.each([[tracking], [offers]])('is not assumed of an article on the same subject: %#', (texts) => {
    expect(heard(page(paragraphs([...texts, first])))).toEqual([...texts, first]);
  });

  it('is not assumed of an article under a consent banner', () => {
    expect(
      heard(
        page().replace('<main>', `<div class="consent">${paragraphs(tracking)}<button>Accept</button></div><main>`),
      ),
    ).toEqual(story);
  });
});
