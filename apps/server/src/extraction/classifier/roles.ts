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
  otherStories: String.raw`related\w* recommend\w* recirc\w* trending popular most-read more-(?:stories|from|on) outbrain taboola read-(?:more|next|also) see-also teaser ticker breaking-news`,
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
    'standfirst strapline sub-heading sub-hed dek deck lede lead lead-text intro introduction sub-title sub-head sub-headline excerpt abstract chapo chapeau vorspann ingress perex entradilla sapo',
  keyPoints: 'key-(?:points|facts|takeaways) takeaways highlights summary tl-dr at-a-glance in-brief in-short',
  transcript: 'transcript speaker interview',
  folds: 'question answer faqs? accordion details',
  recipe: String.raw`recipe \w*ingredients? instructions? directions zutaten`,
  body: '(?:article|entry|post|story|blog)-(?:body|content|text) rich-text prose',
  nextStory: 'next-(?:article|story|post)',
  article: 'article',
  main: 'main',
};

export type Role = keyof typeof roleNames | 'hidden';
/** A set of roles, one bit each. */
export type Roles = number;

const patterns = Object.values(roleNames).map(namedAny);
export const allRoles = [...Object.keys(roleNames), 'hidden'] as Role[];

export function roles(...list: Role[]): Roles {
  return list.reduce((set, role) => set | (1 << allRoles.indexOf(role)), 0);
}

export interface PageRoles {
  regionRoles: Roles[];
  /** For each passage, those of the inline elements that wrap it. */
  inlineRoles: Roles[];
}

const [HIDDEN, COMMENTS, NEXT_STORY] = [roles('hidden'), roles('comments'), roles('nextStory')];
const OTHER_STORIES = roles('otherStories');
const MIN_STORY_PROSE = 300;
const OPENING_LINES = 3;

function opensWithCommentCount({ from, to }: Region, passages: Passage[]): boolean {
  const opening = passages[from];
  return to - from > 2 && opening?.kind === 'heading' && commentCount.test(opening.text.slice(0, 200).toLowerCase());
}

/** Makes the reader of what an <article> apart from the headline's is: a teaser, or a story appended to a complete one. */
function storyRoleReader({ passages, headline }: HeadedOutline): (region: Region) => Roles {
  const story = headline && ancestry(headline.region).findLast(({ tag }) => tag === 'article');
  if (!story || summing(passages, proseIn)(story) < MIN_STORY_PROSE) return () => 0;
  return ({ tag, names, from, to }) => {
    if (tag !== 'article' || (from < story.to && to > story.from)) return 0;
    const title = passages.slice(from, Math.min(to, from + OPENING_LINES)).find(({ kind }) => kind === 'heading');
    const isLikeStory = title && (title.region.tag === 'h1' || title.shares.inward > 0.9 || names === story.names);
    return isLikeStory ? NEXT_STORY : OTHER_STORIES;
  };
}

export function findRoles(outline: HeadedOutline): PageRoles {
  const { passages, regions } = outline;
  const named = remembering((names) =>
    patterns.reduce((set, pattern, bit) => set | (Number(pattern.test(names)) << bit), 0),
  );
  const tagged = remembering((tag) => named(` ${tag} `));
  const storyRoleOf = storyRoleReader(outline);
  const shown = (region: Region): Roles =>
    (region.hidden ? HIDDEN : 0) | (opensWithCommentCount(region, passages) ? COMMENTS : 0) | storyRoleOf(region);
  return {
    regionRoles: regions.map((region) => tagged(region.tag) | named(region.names) | shown(region)),
    inlineRoles: passages.map(({ inlineNames }) => named(inlineNames)),
  };
}
