export { ArticleRowFailure, Remedies, RowFailure } from './RowFailure';
