import { errorMessages, Refusal } from '@earmark/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { discoverGoogle, signInWithGoogle } from '../../account/googleSignIn';
import { reportUnexpected, Unreachable } from '../../api';
import { Button, Illustration, Screen, Wordmark } from '../../components';
import { useToastClearance } from '../../hooks/useToastClearance';
import { showToast } from '../../stores';
import { styles } from './SignInScreen.styles';
import { WhySignIn } from './WhySignIn';

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [signingIn, setSigningIn] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footerHeight);

  useEffect(() => {
    discoverGoogle().catch(reportUnexpected);
  }, []);

  async function signIn(): Promise<void> {
    setSigningIn(true);
    try {
      await signInWithGoogle();
    } catch (error) {
      reportUnexpected(error);
      if (error instanceof Unreachable) showToast('Signing in needs a connection');
      else showToast(error instanceof Refusal ? error.message : errorMessages.SIGN_IN_FAILED);
      setSigningIn(false);
    }
  }

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.welcome}>
        <Illustration />
        <View style={styles.words}>
          <Wordmark />
          <WhySignIn />
        </View>
      </ScrollView>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { marginBottom: insets.bottom }]}
      >
        <Button size="large" label="Continue with Google" busy={signingIn} onPress={() => void signIn()} />
      </View>
    </Screen>
  );
}
