export * from './useArticleMenu';
