const { withMainActivity } = require('expo/config-plugins');

const SUPER_CALL = 'super.onCreate(';
const FORGET_OLD_SHARE = `val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromRecents)) intent.setType(null)
    `;

/**
 * Android restarts an app with the intent that first started it. If that was a share, expo-share-intent would pass it
 * on again at each restart. It ignores an intent that has no type.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const source = activity.modResults.contents.replace(FORGET_OLD_SHARE, '');
    if (!source.includes(SUPER_CALL)) throw new Error('MainActivity has no onCreate');
    activity.modResults.contents = source.replace(SUPER_CALL, FORGET_OLD_SHARE + SUPER_CALL);
    return activity;
  });
