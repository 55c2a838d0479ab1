export * from './ArticleMenu';
