import { articleSchema, type ArticleWithText } from '@earmark/contract';
import { api } from '../api';
import { openDownload } from '../downloads/downloads';
import { receiveArticles } from '../playlist/articles';
import { articleRemoved } from '../playlist/events';
import { findArticle } from '../stores';
import { isRewritten } from './positions';

/** From the download if there is one. Undefined for a page that has not been read. */
export async function fetchText(articleId: string): Promise<ArticleWithText | undefined> {
  const download = await openDownload(articleId);
  if (download && !isRewritten(findArticle(articleId), download.article)) {
    return { ...download.article, sentences: download.audio.sentences, audios: [download.audio] };
  }
  const article = await api.getArticle(articleId);
  receiveArticles([articleSchema.parse(article)]);
  if (article.id !== articleId) articleRemoved.emit({ articleId, mergedInto: article.id });
  return article.blocks.length > 0 ? article : undefined;
}
