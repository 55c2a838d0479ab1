import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';

/** A saved page, with the text that is marked as its article. */
export interface MarkedPage {
  set: string;
  url: string;
  html: string;
  paragraphs: string[];
  /** The title, and any standfirst and headings that are not among the paragraphs. */
  optional: string[];
}

const marksSchema = z.record(
  z.string(),
  z.union([
    z.object({ url: z.string(), paragraphs: z.array(z.string()), optional: z.array(z.string()) }),
    z
      .object({ url: z.string(), articleBody: z.string() })
      .transform(({ url, articleBody }) => ({ url, paragraphs: articleBody.split(/\n+/), optional: [] })),
  ]),
);

function readText(path: string): string {
  const bytes = readFileSync(path);
  return (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

/** Reads each set of a folder: marks in `<set>.json` or `<set>.json.gz`, and pages in `<set>/<id>.html.gz`. */
export function* readMarkedPages(folder: string): Generator<MarkedPage> {
  for (const file of readdirSync(folder).sort()) {
    const set = /^(.+)\.json(?:\.gz)?$/.exec(file)?.[1];
    if (!set) continue;
    const marks = marksSchema.safeParse(JSON.parse(readText(join(folder, file)))).data ?? {};
    for (const [id, mark] of Object.entries(marks))
      yield { set, ...mark, html: readText(join(folder, set, `${id}.html.gz`)) };
  }
}
