import type { Language, TextBlock } from '@earmark/contract';

export interface ReadPage {
  /** Where redirects ended. */
  finalUrl: string;
  /** The page's own canonical link, which is a claim and not to be trusted alone. */
  canonicalLink: string | null;
  title: string;
  siteName: string | null;
  language: Language;
  /** The body without the title. */
  blocks: TextBlock[];
  wordCount: number;
  ssml: string;
}

export interface PageReader {
  /** Fetches the address unless `html` is given. Rejects with a Refusal that names the cause. */
  read(page: { url: string; html?: string; signal?: AbortSignal }): Promise<ReadPage>;
  close(): Promise<void>;
}
