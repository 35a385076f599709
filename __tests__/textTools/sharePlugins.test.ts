import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { getPreprocessorContent } from 'expo-share-intent/plugin/build/ios/writeIosShareExtensionFiles';
import app from '../../app.json';
import withEachShareOnce from '../../plugins/withEachShareOnce';
import withWholeIosShares from '../../plugins/withWholeIosShares';
import { phoneDisk } from '../support/phoneDisk';

it("Android's activity sees a share before the library does", async () => {
  const { mods } = withEachShareOnce({});
  const prebuild = async (contents: string) =>
    (await mods.android.mainActivity({ mods, modRequest: {}, modResults: { contents } })).modResults.contents;
  const activity = await prebuild(`import android.os.Bundle
class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`);
  expect(activity).toMatch(
    /class Main.*fun onNewIntent.*fun onCreate.*Intent\(intent\)\.setType\(null\).*tidyShare.*super\.onCreate/s,
  );
  expect(await prebuild(activity)).toBe(activity);
  await expect(prebuild('class Other')).rejects.toThrow('Failed to match');
});

it("iOS's share extension reads every item and caption, and counts the parts before it saves", async () => {
  const { mods } = withWholeIosShares({});
  const prebuild = async (swift: string | Uint8Array) => {
    const uri = phoneDisk.put('ios/ShareExtension', 'ShareViewController.swift', swift);
    await mods.ios.finalized({ mods, modRequest: { platformProjectRoot: phoneDisk.folder('ios') } });
    return readFileSync(phoneDisk.pathOf(uri), 'utf8');
  };
  const stock = require.resolve('expo-share-intent/plugin/build/ios/ShareExtensionViewController.swift');
  expect(await prebuild(readFileSync(stock))).toMatch(
    /func handleViewLoad.*in parts \{.*keptCount < parts\.count.*attributedContentText.*saveAndRedirect\(\).*func attachmentFailed/s,
  );
  await expect(prebuild('class Other')).rejects.toThrow('Failed to match');
});

it("Safari is asked for a page's own address", () => {
  const [, options] = app.expo.plugins.find(([name]) => name === 'expo-share-intent');
  const document = { title: 'Soup', URL: 'https://example.com/soup', querySelectorAll: () => [] };
  const completionFunction = jest.fn();
  runInNewContext(`${getPreprocessorContent(options)} ExtensionPreprocessingJS.run({ completionFunction })`, {
    document,
    completionFunction,
  });
  expect(JSON.parse(completionFunction.mock.lastCall[0].meta)).toEqual({
    title: 'Soup',
    pageUrl: document.URL,
  });
});
