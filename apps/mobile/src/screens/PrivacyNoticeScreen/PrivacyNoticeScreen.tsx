import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, ScrollingScreen } from '../../components';
import { spacing } from '../../theme';

const passages = {
  'What your account holds':
    'Your e-mail address and Google account identifier, your settings, your plan and the minutes you have used. For each article you save, it holds the address, the text and the audio made from it. No other listener can see them.',
  'Where speech is made':
    "On Earmark's own server. It fetches the page and reads it aloud itself, so the text goes to no speech company, and the site sees the server in place of you.",
  'What stays on this device':
    'Your settings and plan, your downloads, the number of your articles, your place in each article, and links waiting for a connection. Signing out removes all but the theme.',
  Payments:
    'You pay on the pages of a checkout provider, which tells Earmark the state of your subscription. Earmark never sees your card.',
  'Crash reports':
    'When the app fails, it may send Firebase Crashlytics a technical report with your device model and system version. Reports leave out your e-mail address, the addresses you save and the text of articles.',
  'Deleting your data':
    'Deleting an article removes its text and audio. Deleting your account, in Settings, signs you out everywhere at once, cancels any subscription and erases its records. Each device empties itself when it next reaches the server, if that is within 30 days.',
  'What is kept for 30 days after that':
    'Whether you had the trial and how many minutes you had used, under a one-way code of your Google account identifier, so that a new account does not get them twice. One-way codes of your sessions are kept too, to tell your devices. Then these are erased as well.',
};

export function PrivacyNoticeScreen(): ReactNode {
  return (
    <ScrollingScreen title="Privacy">
      {Object.entries(passages).map(([heading, text]) => (
        <View key={heading} style={{ gap: spacing.xs, paddingHorizontal: spacing.xs }}>
          <AppText variant="headline" role="heading" aria-level={2}>
            {heading}
          </AppText>
          <AppText color="inkSoft">{text}</AppText>
        </View>
      ))}
    </ScrollingScreen>
  );
}
