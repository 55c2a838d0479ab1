export * from './ArticleRow';
