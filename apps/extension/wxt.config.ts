import { defineConfig } from 'wxt';

const firefox = {
  browser_specific_settings: {
    gecko: {
      id: '{5c0e8f0b-6a0d-4f0e-9d57-3b1c7a9e42d6}',
      strict_min_version: '142.0',
      data_collection_permissions: {
        required: ['personallyIdentifyingInfo', 'authenticationInfo', 'browsingActivity', 'websiteContent'],
      },
    },
  },
};

// The first version that lets a context menu open the popup.
const chromium = { minimum_chrome_version: '127' };

export default defineConfig({
  srcDir: 'src',
  imports: false,
  manifestVersion: 3,
  manifest: ({ browser }) => ({
    name: 'Earmark',
    description: 'Save articles to your Earmark playlist and listen to them on your phone.',
    // activeTab opens one page, on a click. The server allows any origin, so no host permission is needed.
    permissions: ['activeTab', 'scripting', 'contextMenus', 'storage', 'alarms'],
    // Firefox's default policy would also turn a self-hosted server's http into https.
    content_security_policy: { extension_pages: "script-src 'self'; object-src 'self'" },
    ...(browser === 'firefox' ? firefox : chromium),
  }),
  zip: { name: 'earmark', zipSources: false },
});
