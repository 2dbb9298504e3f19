const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_REDELIVERED_URL = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/**
 * Android delivers the launch intent again when it recreates the activity or reopens it from Recents, which would repeat
 * a "start" link. Expo passes `null` to `super.onCreate`, so only MainActivity can see `savedInstanceState`.
 */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: CLEAR_REDELIVERED_URL,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'benchnote-single-use-links',
      comment: '    //',
    }).contents;
    return modConfig;
  });
