import { marksIn } from '../src/search/highlight';
import { freshNotebook } from './support/notebook';
import { allHits, filler, foundIds, markedIn, markedOn } from './support/searching';
import { writeTextNote } from './support/textNote';

/** A note's text, a query, and each part that is highlighted. With no such part, the note is not found. */
type Case = [text: string, query: string, ...marked: string[]];

const KINDS: Record<string, Case[]> = {
  prefixes: [
    ['Dentist on Monday', 'DENT', 'Dent'],
    ['Dentist on Monday', 'mon dentist', 'Dentist', 'Mon'],
    ['Dentist on Monday', 'de dentis', 'Dentis'],
    ['Dentist on Monday', 'tist'],
    ['Dentist on Monday', 'dentists'],
    ['Dentist on Monday', 'dentist friday'],
  ],
  accents: [
    ['La canción', 'cancion', 'canción'],
    ['La cancion', 'CANCIÓN', 'cancion'],
    ['Cre\u0300me bru\u0302le\u0301e', 'crème brûlé', 'Cre\u0300me', 'bru\u0302le\u0301'],
    ['Crème', 'cre\u0300', 'Crè'],
    ['Phở bò ở Đà Nẵng', 'pho da nang', 'Phở', 'Đà', 'Nẵng'],
  ],
  'Latin letters without a plain form': [
    ['Καλημέρα from Łódź, Søren', 'lodz', 'Łódź'],
    ['Καλημέρα from Łódź, Søren', 'soren', 'Søren'],
    ['Viele Grüße', 'grusse', 'Grüße'],
    ['Viele Gruesse, weiss', 'weiß', 'weiss'],
    ['MAẞBAND', 'mas', 'MAẞ'],
    ['Blåbær, sœur, Garðabær, Þingvellir', 'blabaer soeur garda thing', 'Blåbær', 'sœur', 'Garða', 'Þing'],
  ],
  Turkish: [
    ['İzmir ve IŞIK', 'izmir ışık', 'İzmir', 'IŞIK'],
    ['ılık su', 'İLİK', 'ılık'],
  ],
  Greek: [
    ['Καλημέρα from Łódź, Søren', 'καλημερα', 'Καλημέρα'],
    ['ΚΑΦΕΣ', 'καφές', 'ΚΑΦΕΣ'],
    ['κόσμος', 'κος', 'κόσ'],
  ],
  Cyrillic: [
    ['Зелёный чай', 'зелен', 'Зелён'],
    ['Зеленый чаи\u0306', 'чай зелё', 'Зеле', 'чаи\u0306'],
    ['Большая доро\u0301га', 'дорога', 'доро\u0301га'],
    ['Разные чаи', 'чай'],
    ['їжак', 'іжак'],
    ['воўк', 'воук'],
  ],
  'Arabic and Hebrew': [
    ['مَدْرَسَة كبيرة', 'مدرسه', 'مَدْرَسَة'],
    ['أحمد وصل', 'احم', 'أحم'],
    ['جمـــيل', 'جَمِيل', 'جمـــيل'],
    ['غرفة ٢١٤', '214', '٢١٤'],
    ['לֶחֶם טרי', 'לחם', 'לֶחֶם'],
    ['לחמניה', 'לחם', 'לחמ'],
  ],
  'Devanagari and Thai': [
    ['ठंडा पानी', 'पान', 'पानी'],
    ['नमस्ते', 'नमस', 'नमस्ते'],
    ['आज दिन', 'दान'],
    ['ठंडा पानी', 'नी'],
    ['วันนี้ไปโรงเรียนสาย', 'โรงเรียน', 'โรงเรียน'],
    ['ซื้อเสื้อใหม่', 'เสือ'],
  ],
  'widths and ligatures': [
    ['ＲＯＯＭ ４１２', 'room 41', 'ＲＯＯＭ', '４１'],
    ['Room 412', 'ｒｏｏ', 'Roo'],
    ['Waﬄe ﬂour', 'waffle f', 'Waﬄe', 'ﬂ'],
    ['ｶﾞｲﾄﾞ', 'ガイド', 'ｶﾞｲﾄﾞ'],
  ],
  'Chinese and Japanese': [
    ['明天开预算会议', '预算', '预算'],
    ['明天开预算会议', '议', '议'],
    ['明天开预算会议', '会议 明天', '明天', '会议'],
    ['明天开预算会议', '预算会议', '预算会议'],
    ['预先计算', '预算'],
    ['预算，算会', '预算会'],
    ['用Excel做表', 'exc', 'Exc'],
    ['用Excel做表', 'excel做', 'Excel做'],
    ['𩸽を焼く', '𩸽を', '𩸽を'],
    ['駅前のホテルに泊まる', 'ホテル', 'ホテル'],
    ['ビル', 'ヒル'],
    ['ふた\u3099', 'ふた'],
    ['ふた\u3099', 'ふだ', 'ふた\u3099'],
  ],
  Korean: [
    ['오늘 학교에서', '학교', '학교'],
    ['오늘 학교에서', '학ㄱ', '학교'],
    ['파란 하늘', '한', '하늘'],
    ['사과 두 개', '사고', '사과'],
    ['밥 먹자', '밤'],
  ],
  emoji: [
    ['Pack ⛺ and🔦', '🔦⛺', '⛺', '🔦'],
    ['Pack ⛺', '🔦'],
    ['Done 👍🏽', '👍🏻', '👍🏽'],
    ['Fly ✈\ufe0f', '✈', '✈\ufe0f'],
    ['Chef 👩\u200d🍳', '👩\u200d🍳', '👩\u200d🍳'],
    ['Tour 🇫🇮🇹🇷', '🇹🇷', '🇹🇷'],
    ['Tour 🇫🇮🇹🇷', '🇮🇹'],
  ],
  'hyphens and apostrophes': [
    ['check-in at 10:30, don’t be late', 'check-', 'check'],
    ['check-in at 10:30, don’t be late', 'check-in', 'check-in'],
    ['check-in at 10:30, don’t be late', 'checkin', 'check-in'],
    ['check-in at 10:30, don’t be late', "don't", 'don’t'],
    ['check-in at 10:30, don’t be late', 'dont', 'don’t'],
    ['My todo list', 'to-do', 'todo'],
    ["Jus d'orange", 'orange', 'orange'],
    ['Can we talk', 'can’t'],
  ],
  'addresses and numbers': [
    ['check-in at 10:30, don’t be late', '10:30', '10:30'],
    ['10 chairs and 30 cups', '10:30'],
    ['Mail front.desk@inn.example', 'front.desk@inn.ex', 'front.desk@inn.ex'],
    ['Mail front.desk@inn.example', 'inn', 'inn'],
    ['At https://inn.example/rooms?floor=2', 'inn.example/ro', 'inn.example/ro'],
    ['Rent 1,250 a month', '1,25', '1,25'],
    ['Call read_file twice', 'read_fi', 'read_fi'],
  ],
  'programming languages': [
    ['Port F# to C++', 'c++ f#', 'F#', 'C++'],
    ['Fresh coffee', 'c++'],
    ['Fresh coffee', 'f#'],
  ],
  'invisible characters': [
    ['Ther\u00admo\u00adstat', 'thermos', 'Ther\u00admo\u00ads'],
    ['Note\u200bbook', 'notebook', 'Note\u200bbook'],
    ['\ufeffInvoice', 'in\u2060voice', 'Invoice'],
  ],
  phrases: [
    ['Paint the red door', '"red door"', 'red door'],
    ['Paint the red door', 'paint “red do', 'Paint', 'red do'],
    ['The door is red', '"red door"'],
    ['A reddish door', '„red door“'],
    ['The Wi-Fi code', '"wifi code"', 'Wi-Fi code'],
    ['The Wi-Fi code', '"the wifi"', 'The Wi-Fi'],
    ['The wifi code', '"wi-fi co', 'wifi co'],
    ['Don’t forget the check-in', '"dont forget the check-in"', 'Don’t forget the check-in'],
    ['A part from the shop, set apart', '"apart from"'],
  ],
  'what FTS5 would take for syntax': [
    ['Tea or coffee', 'tea OR', 'Tea', 'or'],
    ['Tea and coffee', 'tea OR milk'],
    ['Tea and coffee', 'tea NOT coffee'],
    ['Tea and coffee', '-tea +coff* ^(', 'Tea', 'coff'],
    ['Tea and coffee', 'words:tea'],
    ['Tea and coffee', "%'; --"],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_kind, cases) => {
  test.each(cases.map(([text, query, ...marked]) => ({ text, query, marked })))(
    '$query in $text marks $marked',
    async ({ text, query, marked }) => {
      const db = await freshNotebook();
      await writeTextNote(db, text, '', { id: 'title' });
      await writeTextNote(db, '', text, { id: 'firstLine' });
      await writeTextNote(db, '000', text, { id: 'body' });
      await writeTextNote(db, '000', [filler(40), text, filler(40)].join('\n'), { id: 'farIn' });

      const found = Object.fromEntries((await allHits(db, query)).map((hit) => [hit.id, markedOn(hit)]));
      const everywhere = { title: marked, firstLine: marked, body: marked, farIn: marked };
      expect(found).toEqual(marked.length > 0 ? everywhere : {});
      if (marked.length > 0) expect(markedIn(text, marksIn(text, query))).toEqual(marked);
      await db.close();
    },
  );
});

test('words may be split between the title and the body, but a phrase may not', async () => {
  const db = await freshNotebook();
  await writeTextNote(db, 'Harbor kickoff', 'pricing agreed');
  expect((await allHits(db, 'pric harb')).map(markedOn)).toEqual([['Harb', 'pric']]);
  expect(await foundIds(db, '"kickoff pricing"')).toEqual([]);
});

test.each(['', '  ', '""', '?!', '\0', '\ud83d', '\ue000'])(
  '%j has no word and finds nothing',
  async (text) => {
    const db = await freshNotebook();
    await writeTextNote(db, 'What?!', `"" ${text}`);
    expect(await foundIds(db, text)).toEqual([]);
  },
);
