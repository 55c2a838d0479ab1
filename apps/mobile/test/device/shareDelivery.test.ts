import withShareDelivery from '../../plugins/withShareDelivery';

const mainActivity = `package app.earmark.listen

class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function generate(contents) {
  const { mods } = withShareDelivery({ name: 'Earmark', slug: 'earmark' });
  const { modResults } = await mods.android.mainActivity({ mods, modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

describe("Android's main activity", () => {
  it('forgets an old share before the share module reads it', async () => {
    expect(await generate(mainActivity)).toMatch(/fun onCreate.+LAUNCHED_FROM_HISTORY.+setIntent.+super\.onCreate/s);
  });

  it('keeps a new share until the app asks for it', async () => {
    const source = await generate(mainActivity);
    expect(source).toContain('import expo.modules.shareintent.ExpoShareIntentSingleton');
    expect(source).toMatch(/class MainActivity.+fun onNewIntent.+Singleton\.intent = intent.+fun onCreate/s);
  });

  it('stays the same when generated again', async () => {
    const source = await generate(mainActivity);
    expect(await generate(source)).toBe(source);
  });
});
