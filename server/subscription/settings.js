// The operator's settings for the stores.
const APPLE_NAMES = {
  bundleId: 'APP_STORE_BUNDLE_ID',
  issuerId: 'APP_STORE_ISSUER_ID',
  keyId: 'APP_STORE_KEY_ID',
  keyFile: 'APP_STORE_KEY_FILE',
  rootFile: 'APP_STORE_ROOT_FILE',
};

const GOOGLE_NAMES = {
  packageName: 'GOOGLE_PLAY_PACKAGE',
  keyFile: 'GOOGLE_PLAY_KEY_FILE',
};

const allOrNone = (env, names, addresses) => {
  const missing = Object.values(names).filter(name => !env[name]?.trim());
  if (missing.length === Object.keys(names).length) {
    return null;
  }
  if (missing.length) {
    throw new Error(
      `To sell through that store, also set ${missing.join(', ')}.`,
    );
  }
  const values = Object.entries(names).map(([key, name]) => [
    key,
    env[name].trim(),
  ]);
  return {...Object.fromEntries(values), ...addresses};
};

export const storeSettingsIn = env => ({
  apple: allOrNone(env, APPLE_NAMES, {
    apiUrl: env.APP_STORE_API_URL || 'https://api.storekit.apple.com',
    sandboxUrl:
      env.APP_STORE_SANDBOX_URL || 'https://api.storekit-sandbox.apple.com',
  }),
  google: allOrNone(env, GOOGLE_NAMES, {
    apiUrl:
      env.GOOGLE_PLAY_API_URL || 'https://androidpublisher.googleapis.com',
    certsUrl:
      env.GOOGLE_CERTS_URL || 'https://www.googleapis.com/oauth2/v3/certs',
  }),
  testers: env.STORE_TESTERS?.toLowerCase().match(/[^\s,;]+/g) ?? [],
});

// Anyone can make up a local receipt.
export const storesTaken = ({stores, isLocal, allowLocalReceipts}) =>
  [
    stores.apple && 'apple',
    stores.google && 'google',
    (isLocal || allowLocalReceipts) && 'local',
  ].filter(Boolean);

export const storeWarningsFor = settings => {
  const {stores, service} = settings;
  return [
    !storesTaken(settings).length &&
      'No store is set up, so each business turns read-only when its trial ends. Give it a plan with "grant-plan", and set SUPPORT_EMAIL so that its owner knows whom to ask.',
    (stores.apple || stores.google) &&
      !(service.privacyUrl && service.termsUrl) &&
      'Set PRIVACY_URL and TERMS_URL: the stores refuse an app that sells subscriptions without them.',
    stores.testers.includes('*') &&
      "STORE_TESTERS is *, so any tester of the app gets a plan from a store's free test purchase.",
  ];
};
