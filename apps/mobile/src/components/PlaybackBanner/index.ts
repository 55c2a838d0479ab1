export { PlaybackBanner } from './PlaybackBanner';
