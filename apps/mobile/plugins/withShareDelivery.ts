import { AndroidConfig, CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const imports = ['android.content.Intent', 'expo.modules.shareintent.ExpoShareIntentSingleton'];

const additions = [
  {
    tag: 'forget-old-share',
    anchor: /super\.onCreate\(/,
    newSrc: `    val reopened = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (reopened && intent.action == Intent.ACTION_SEND) setIntent(Intent(Intent.ACTION_MAIN))`,
  },
  {
    tag: 'keep-new-share',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    if (intent.action == Intent.ACTION_SEND) ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Android revives a stopped app with the intent that first opened it, and hands over a new one before React is ready.
 * Left alone, expo-share-intent would save the old share again and lose the new one.
 */
const withShareDelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = additions.reduce(
      (src, addition) => CodeGenerator.mergeContents({ ...addition, src, offset: 0, comment: '//' }).contents,
      AndroidConfig.CodeMod.addImports(mod.modResults.contents, imports, false),
    );
    return mod;
  });

export default withShareDelivery;
