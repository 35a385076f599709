/** The combining marks of European, Hebrew and Arabic script. Those of South and East Asia are part of a spelling. */
const ACCENT = String.raw`(?=\p{M})[\0-\u08ff\u1aae-\u1aff\u1dbf-\u20ff\ufb1d-\ufe2f]`;
/** Tag characters are invisible too, but they tell the flag of Wales from that of Scotland. */
const INVISIBLE = String.raw`(?![\u{e0020}-\u{e007f}])\p{Default_Ignorable_Code_Point}`;
const SKIN_TONE = String.raw`\p{Emoji_Modifier}`;
const TATWEEL = '\u0640';

const IGNORED = new RegExp([ACCENT, INVISIBLE, SKIN_TONE, TATWEEL].join('|'), 'gu');

/** й, ў, ї and voiced kana decompose like accented letters, but are letters in their own right. */
const OWN_LETTERS = /[иу]\u0306|і\u0308|[\u3041-\u30fe][\u3099-\u309a]/g;

/** These decompose into letters or digits, which must not run into the word beside them. */
const WORD_SIGNS = /[™℠№¼-¾⅐-⅞]/g;

/** In each entry, the first character is searched as the rest. */
const RESPELLINGS = [
  'ßss øo łl đd æae œoe ðd þth ıi ħh ŧt ŋn əe ǝe ɛe ɔo ɓb ɗd ƙk ςσ',
  'ךכ םמ ןנ ףפ ץצ',
  'ٱا ىي یي ةه ەه کك',
  '٠0 ١1 ٢2 ٣3 ٤4 ٥5 ٦6 ٧7 ٨8 ٩9 ۰0 ۱1 ۲2 ۳3 ۴4 ۵5 ۶6 ۷7 ۸8 ۹9',
  "’' ‘' ʼ' ʻ' ′' ׳' ״' ‐- ־- ·-",
  // A Korean keyboard builds these from two keys, and shows a consonant as final until a vowel follows it.
  'ᅪᅩᅡ ᅫᅩᅢ ᅬᅩᅵ ᅯᅮᅥ ᅰᅮᅦ ᅱᅮᅵ ᅴᅳᅵ',
  'ᆨᄀ ᆩᄁ ᆪᄀᄉ ᆫᄂ ᆬᄂᄌ ᆭᄂᄒ ᆮᄃ ᆯᄅ ᆰᄅᄀ ᆱᄅᄆ ᆲᄅᄇ ᆳᄅᄉ ᆴᄅᄐ ᆵᄅᄑ ᆶᄅᄒ',
  'ᆷᄆ ᆸᄇ ᆹᄇᄉ ᆺᄉ ᆻᄊ ᆼᄋ ᆽᄌ ᆾᄎ ᆿᄏ ᇀᄐ ᇁᄑ ᇂᄒ',
];

const RESPELLED = new Map(
  RESPELLINGS.flatMap((line) => line.split(' ')).map((entry) => [entry.charAt(0), entry.slice(1)]),
);

/** How one character, with its combining marks, is searched. The result may be empty, or several letters. */
export function foldLetter(letter: string): string {
  const bare = letter
    .replace('´', "'")
    .replace(WORD_SIGNS, ' $& ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OWN_LETTERS, (own) => own.normalize('NFC'))
    .replace(IGNORED, '');
  return Array.from(bare, (character) => RESPELLED.get(character) ?? character).join('');
}
