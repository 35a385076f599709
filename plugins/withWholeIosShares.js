const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

/** The library reads only the first item of a share. */
const LOOP = `let parts: [NSItemProvider] = extensionContext.inputItems.flatMap { (item: Any) -> [NSItemProvider] in
        (item as? NSExtensionItem)?.attachments ?? []
      }
      for attachment in parts {`;

/** It passes over a subject or caption that is not an attachment, and would join several texts with commas. */
const CAPTIONS = `for case let item as NSExtensionItem in extensionContext.inputItems where keptCount > 0 {
        let captions: [String] = [item.attributedTitle?.string ?? "", item.attributedContentText?.string ?? ""]
        for caption in captions where !caption.isEmpty && !self.sharedText.contains(caption) {
          self.sharedText.append(caption)
        }
      }
      if self.sharedText.count > 1 {
        self.sharedText = [self.sharedText.joined(separator: "\\n")]
      }`;

/** It skips a part that it cannot load or copy. An empty link tells the app so. With no part left, it shows the error. */
const FINISH = `      let keptCount: Int = self.sharedMedia.count + self.sharedWebUrl.count + self.sharedText.count
      if keptCount == 0 {
        self.errorMessage = "What was shared is too large, or of a kind that cannot be read."
      } else if keptCount < parts.count {
        self.sharedWebUrl.append(WebUrl(url: "", meta: ""))
      }
      ${CAPTIONS}
      saveAndRedirect()`;

const CHANGES = [
  [/for attachment in attachments \{/, LOOP],
  [/^ +saveAndRedirect\(\)$/m, FINISH],
];

function change(swift, [line, lines]) {
  if (!line.test(swift)) throw new Error(`Failed to match ${line} in the share extension`);
  return swift.replace(line, lines);
}

/** Makes the share extension, which expo-share-intent writes anew at each prebuild, drop no part in silence. */
module.exports = (config) =>
  withFinalizedMod(config, [
    'ios',
    (project) => {
      const path = join(project.modRequest.platformProjectRoot, 'ShareExtension/ShareViewController.swift');
      writeFileSync(path, CHANGES.reduce(change, readFileSync(path, 'utf8')));
      return project;
    },
  ]);
