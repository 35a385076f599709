const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const IMPORTS = `import android.content.Intent
import android.net.Uri
import expo.modules.shareintent.ExpoShareIntentSingleton`;

/**
 * Android restarts an activity with the intent that first started it, and the library would pass that share on again.
 * It ignores an intent that has no type. A copy loses the type, since the library may still hold the intent itself.
 */
const ON_CREATE = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromRecents)) setIntent(Intent(intent).setType(null))
    tidyShare(intent)`;

/**
 * A new share waits where the library keeps one that starts the app, until JavaScript asks. Otherwise React Native drops
 * one that wakes a stopped app, and the library copies the files on the UI thread.
 *
 * `tidyShare` leaves only the extras that the library reads, in the types that it expects: reading a sender's own
 * classes can throw. A file in the clip of a shared text is only its preview.
 */
const METHODS = `  override fun onNewIntent(intent: Intent) {
    tidyShare(intent)
    if (intent.type != null && ExpoShareIntentSingleton.intent == null) {
      ExpoShareIntentSingleton.intent = intent
    } else {
      super.onNewIntent(intent)
    }
  }

  @Suppress("DEPRECATION")
  private fun extraValues(share: Intent, key: String): List<Any?> {
    val value: Any? = runCatching { share.extras?.get(key) }.getOrNull()
    return if (value is List<*>) value else listOf(value)
  }

  private fun tidyShare(share: Intent) {
    val type = share.type ?: return
    val clips = share.clipData?.let { clip -> List(clip.itemCount) { clip.getItemAt(it) } }.orEmpty()
    val titles = listOf(Intent.EXTRA_SUBJECT, Intent.EXTRA_TITLE).flatMap { extraValues(share, it) }.filterIsInstance<CharSequence>()
    var texts: List<CharSequence> = extraValues(share, Intent.EXTRA_TEXT).filterIsInstance<CharSequence>()
    if (texts.isEmpty()) texts = clips.mapNotNull { it.text }
    var files: List<Uri> = extraValues(share, Intent.EXTRA_STREAM).filterIsInstance<Uri>()
    if (files.isEmpty() && (texts.isEmpty() || !type.startsWith("text/"))) files = clips.mapNotNull { it.uri }
    share.setAction(Intent.ACTION_SEND_MULTIPLE)
    share.replaceExtras(Bundle())
    share.putExtra(Intent.EXTRA_TITLE, titles.joinToString("\\n"))
    share.putExtra(Intent.EXTRA_TEXT, texts.joinToString("\\n"))
    share.putParcelableArrayListExtra(Intent.EXTRA_STREAM, ArrayList<Uri>(files))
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
