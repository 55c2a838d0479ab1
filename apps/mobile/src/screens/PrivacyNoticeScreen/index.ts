export * from './PrivacyNoticeScreen';
