import { namedAny, remembering } from '../page/names';
import type { HeadedOutline } from '../page/outline';
import { ancestry, proseIn, summing, type Passage, type Region } from '../page/passage';
import { commentCount } from '../phrases/clutterPhrases';

/** What sites call the parts of a page. An element's tag counts as one of its names. */
const roleNames = {
  navigation:
    'nav navbar navigation menu breadcrumbs? pagination pager page-links toolbar toc table-of-contents skip navbox',
  aside: 'aside sidebar complementary widget-area infobox rail',
  header: 'header masthead banner hero',
  footer: 'footer contentinfo',
  overlay: 'modal popup dialog overlay',
  consent: 'consent gdpr cookies?-(?:notice|banner|bar|law|settings)',
  comments: 'comments? comment-list commentaires? kommentare? comentarios? disqus respond replies',
  otherStories: String.raw`related\w* recommend\w* recirc\w* trending popular most-read more-(?:stories|from|on) outbrain taboola read-(?:more|next|also) see-also teaser`,
  advert: String.raw`ads? adv advert\w* ad-(?:slot|unit|box|container|wrapper) adsense adsbygoogle dfp sponsor\w* anzeige werbung reklama publicidade?`,
  appeal: String.raw`promo\w* newsletter\w* subscri(?:be|ption) sign-up login cta call-to-action donat(?:e|ion) form`,
  sharing: String.raw`shar(?:e|ing)\w* social\w* follow`,
  picture: 'figure images? img photo foto picture bild video gallery slideshow carousel',
  caption: String.raw`\w*caption\w* credits? photo-credit copyright cutline bildunterschrift legende didascalia`,
  byline: String.raw`byline author\w* autor\w* bio`,
  label: String.raw`meta metadata post-(?:meta\w*|info) timestamp time date tags tag-list categories rating kicker btn button`,
  notes:
    'footnotes? endnotes references reflist bibliography sources hatnote disclaimer disclosure noprint nocontent nosnippet',
  standfirst:
    'standfirst dek deck lede lead lead-text intro introduction sub-title sub-head sub-headline excerpt abstract chapo chapeau vorspann ingress perex entradilla sapo',
  keyPoints: 'key-(?:points|facts|takeaways) takeaways highlights summary tl-dr at-a-glance in-brief in-short',
  transcript: 'transcript speaker interview',
  folds: 'question answer faqs? accordion details',
  recipe: String.raw`\w*ingredients? instructions? directions zutaten`,
  body: '(?:article|entry|post|story|blog)-(?:body|content|text) rich-text prose',
  article: 'article',
  main: 'main',
};

export type Role = keyof typeof roleNames | 'hidden' | 'nextStory';
/** A set of roles, one bit each. */
export type Roles = number;

const patterns = Object.values(roleNames).map(namedAny);
export const allRoles = [...Object.keys(roleNames), 'hidden', 'nextStory'] as Role[];

export function roles(...list: Role[]): Roles {
  return list.reduce((set, role) => set | (1 << allRoles.indexOf(role)), 0);
}

export interface PageRoles {
  regionRoles: Roles[];
  /** For each passage, those of the inline elements that wrap it. */
  inlineRoles: Roles[];
}

const [HIDDEN, COMMENTS, NEXT_STORY] = [roles('hidden'), roles('comments'), roles('nextStory')];
const MIN_STORY_PROSE = 400;
const OPENING_LINES = 3;

function opensWithCommentCount({ from, to }: Region, passages: Passage[]): boolean {
  const opening = passages[from];
  return to - from > 2 && opening?.kind === 'heading' && commentCount.test(opening.text.slice(0, 200).toLowerCase());
}

/** Makes the test for a further <article> that a site appends to a complete one. */
function nextStoryTest({ passages, headline }: HeadedOutline): (region: Region) => boolean {
  const story = headline && ancestry(headline.region).findLast(({ tag }) => tag === 'article');
  if (!story || summing(passages, proseIn)(story) < MIN_STORY_PROSE) return () => false;
  return ({ tag, names, from, to }) =>
    tag === 'article' &&
    from >= story.to &&
    passages
      .slice(from, Math.min(to, from + OPENING_LINES))
      .some(
        ({ kind, region, shares }) =>
          kind === 'heading' && (region.tag === 'h1' || shares.inward > 0.9 || names === story.names),
      );
}

export function findRoles(outline: HeadedOutline): PageRoles {
  const { passages, regions } = outline;
  const named = remembering((names) =>
    patterns.reduce((set, pattern, bit) => set | (Number(pattern.test(names)) << bit), 0),
  );
  const tagged = remembering((tag) => named(` ${tag} `));
  const isNextStory = nextStoryTest(outline);
  const shown = (region: Region): Roles =>
    (region.hidden ? HIDDEN : 0) |
    (opensWithCommentCount(region, passages) ? COMMENTS : 0) |
    (isNextStory(region) ? NEXT_STORY : 0);
  return {
    regionRoles: regions.map((region) => tagged(region.tag) | named(region.names) | shown(region)),
    inlineRoles: passages.map(({ inlineNames }) => named(inlineNames)),
  };
}
