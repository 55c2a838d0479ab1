export { VoiceList } from './VoiceList';
