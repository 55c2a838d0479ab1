export { DefaultVoiceSheet } from './DefaultVoiceSheet';
