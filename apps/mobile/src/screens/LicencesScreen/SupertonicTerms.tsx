import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, RowGroup } from '../../components';
import { spacing } from '../../theme';

const forbiddenUses = [
  'break any law or regulation that applies',
  'exploit or harm minors, or try to',
  'make or spread provably false content in order to harm others',
  'make or spread personal information that could be used to harm someone',
  'make or spread content without saying clearly that a machine made it',
  'defame, disparage or harass anyone',
  'impersonate anyone without their consent, or try to',
  "make fully automated decisions that harm someone's legal rights, or that create or change a binding obligation",
  'discriminate against or harm people for their social behaviour, or their known or predicted personal traits',
  "exploit a group's age or social, physical or mental traits to distort someone's behaviour in a way likely to cause harm",
  'discriminate against people for legally protected characteristics',
  'give medical advice or interpret medical results',
  'make or spread information for use in justice, law enforcement, immigration or asylum processes',
];

/** The OpenRAIL-M licence requires that its use restrictions reach everyone who uses these voices. */
export function SupertonicTerms(): ReactNode {
  return (
    <RowGroup
      title="Terms of the Supertonic voices"
      note="Attachment A of the BigScience OpenRAIL-M licence has the binding wording."
    >
      <View style={{ gap: spacing.sm, padding: spacing.lg }}>
        <AppText variant="bodyStrong">You agree not to use these voices to:</AppText>
        {forbiddenUses.map((use) => (
          <View key={use} style={{ flexDirection: 'row', gap: spacing.sm }}>
            <AppText color="inkFaint" aria-hidden>
              •
            </AppText>
            <AppText color="inkSoft" style={{ flex: 1 }}>
              {use}
            </AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}
