import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** Firebase's own plugin does not know Expo's scene-based AppDelegate, and leaves this call out with only a warning. */
const withFirebaseStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    FirebaseApp.configure()',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'firebase-start',
      comment: '//',
    }).contents;
    return mod;
  });

export default withFirebaseStart;
