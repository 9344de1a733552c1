const URL_SETTING_NAMES = ['API_URL', 'PRIVACY_POLICY_URL', 'IMPRINT_URL'];

function assertReleaseConfig(environment) {
  for (const name of URL_SETTING_NAMES) {
    const url = environment[name] ?? '';
    if (!/^https:\/\/\S+$/.test(url) || !URL.canParse(url)) {
      throw new Error(
        `${name}=${url} is not an https:// URL. Set it in .env; see .env.example.`,
      );
    }
  }
}

module.exports = {assertReleaseConfig, URL_SETTING_NAMES};
