export { ArticleVoiceSheet } from './ArticleVoiceSheet';
