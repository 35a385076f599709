const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const IMPORTS = `import android.content.Intent
import expo.modules.shareintent.ExpoShareIntentSingleton`;

/**
 * Android restarts an app with the intent that first started it, and the library would pass that share on again. It
 * ignores an intent that has no type. It clears `isPending` when JavaScript first asks for a share.
 */
const ON_CREATE = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromRecents)) intent.setType(null)
    joinTitles(intent)
    ExpoShareIntentSingleton.isPending = true`;

/**
 * A share to an app that Android has stopped comes as a new intent before JavaScript runs, and React Native drops it.
 * So it waits where the library keeps a share that starts the app. Of a subject and a title, the library reads one.
 */
const METHODS = `  override fun onNewIntent(intent: Intent) {
    joinTitles(intent)
    if (intent.type != null && ExpoShareIntentSingleton.isPending && ExpoShareIntentSingleton.intent == null) {
      ExpoShareIntentSingleton.intent = intent
    } else {
      super.onNewIntent(intent)
    }
  }

  private fun joinTitles(share: Intent) {
    if (share.type == null) return
    val titles = listOfNotNull(share.getCharSequenceExtra(Intent.EXTRA_SUBJECT), share.getCharSequenceExtra(Intent.EXTRA_TITLE))
    share.putExtra(Intent.EXTRA_TITLE, titles.joinToString("\\n"))
  }`;

const ADDITIONS = [
  { tag: 'share-imports', newSrc: IMPORTS, anchor: /^import android\.os\.Bundle/, offset: 1 },
  { tag: 'share-start', newSrc: ON_CREATE, anchor: /fun onCreate\(savedInstanceState/, offset: 1 },
  { tag: 'share-methods', newSrc: METHODS, anchor: /^class MainActivity/, offset: 1 },
];

/** Makes Android hand each share to expo-share-intent whole, and exactly once. */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = ADDITIONS.reduce(
      (src, addition) => CodeGenerator.mergeContents({ src, comment: '//', ...addition }).contents,
      activity.modResults.contents,
    );
    return activity;
  });
