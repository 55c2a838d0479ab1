import { type Article, articleSchema, readAnswer } from '@earmark/contract';
import { callServer } from '../api';

const POLL_MS = 1000;

/** The article once the server has read its page, or has found that it cannot. */
export async function untilRead(saved: Article): Promise<Article> {
  let article = saved;
  while (article.state === 'queued' || article.state === 'extracting') {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    article = readAnswer(articleSchema, (await callServer('GET', `/articles/${saved.id}`)).content);
  }
  return article;
}
