export { ArticleRowFailure, RowFailure } from './RowFailure';
