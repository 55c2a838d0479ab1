export { ArticleCover } from './ArticleCover';
