import { expect, test } from '../fixtures';

test.beforeEach(async ({ home }) => {
  await home.launch();
  await home.startNote();
});

const lines = (editor) =>
  editor.body.locator('p, h2, pre').evaluateAll((blocks) => blocks.map((block) => block.textContent));

test('pasted text and HTML keep their lines and keep words apart', async ({ editor }) => {
  const cases: [string, string, string[]][] = [
    ['text/plain', '12 High St\r\n\r\n  Leeds\n__init__ *a*', ['12 High St', '', '  Leeds', '__init__ *a*']],
    ['text/plain', '<b>not bold</b>', ['<b>not bold</b>']],
    [
      'text/html',
      '<table><tr><th>Item</th><th>Cost</th></tr><tr><td>tea</td><td>4</td></tr></table>',
      ['Item Cost', 'tea 4'],
    ],
    ['text/html', '<tr><td>tea</td><td>4</td></tr><tr><td>jam</td><td>2</td></tr>', ['tea 4', 'jam 2']],
    ['text/html', '<dl><dt>one</dt><dt>two</dt><dd>three</dd></dl>', ['one', 'two', 'three']],
    ['text/html', '<div style="display:flex"><span>Home</span><span>About</span></div>', ['Home About']],
    ['text/html', '<p>a<img src="x.png" alt="chart">b<script>alert(1)</script></p>', ['a chart b']],
    [
      'text/html',
      '<h2>Code</h2><pre><div>if (a) {</div><div>  b();</div><div>}</div></pre>',
      ['Code', 'if (a) {\n  b();\n}'],
    ],
  ];
  for (const [flavour, data, expected] of cases) {
    await editor.clear();
    await editor.paste({ [flavour]: data });
    expect.soft(await lines(editor)).toEqual(expected);
  }
});

test('pastes from word processors and web pages keep their lists, ticks, powers and links', async ({
  editor,
}) => {
  const wordItem = (level: number, marker: string, text: string) =>
    `<p style='mso-list:l0 level${level} lfo1'><span style='mso-list:Ignore'>${marker}&nbsp;</span>${text}</p>\n`;
  const cases = [
    [
      wordItem(1, '1.', 'a') + wordItem(2, '§', 'b') + wordItem(1, '2.', 'c'),
      '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ol>',
    ],
    [
      '<ol><li><h3>a</h3>b</li><li><pre>c</pre></li><li>d</li></ol>',
      '<ol><li><p><strong>a</strong></p><p>b</p></li><li><p><br></p><pre><code>c</code></pre></li><li><p>d</p></li></ol>',
    ],
    ['<p>10<sup>-2</sup> of H<sub>2</sub>O, 1<sup>st</sup></p>', '<p>10⁻² of H₂O, 1st</p>'],
    [
      '<p><a href="https://example.com"><code>a</code></a> <code>b</code></p>',
      '<p><a>a</a> <code>b</code></p>',
    ],
    ['<div>a</div><div><br></div><p>b</p><br><p>c</p>', '<p>a</p><p><br></p><p>b</p><p><br></p><p>c</p>'],
  ];
  for (const [html, expected] of cases) {
    await editor.clear();
    await editor.paste({ 'text/html': html });
    expect.soft((await editor.body.innerHTML()).replace(/ [\w-]+="[^"]*"/g, '')).toBe(expected);
  }

  await editor.clear();
  await editor.paste({
    'text/html': '<ul><li><input type="checkbox" checked> tea</li><li><input type="checkbox"> jam</li></ul>',
  });
  await expect(editor.body.getByRole('checkbox', { name: 'tea' })).toBeChecked();
  await expect(editor.body.getByRole('checkbox', { name: 'jam' })).not.toBeChecked();
});

test("three lines from the keyboard's clipboard strip stay three lines", async ({ page, editor }) => {
  await page.keyboard.insertText('12 High St\nLeeds\nLS1 4AP');
  expect(await lines(editor)).toEqual(['12 High St', 'Leeds', 'LS1 4AP']);
});

test('code pasted into a code block keeps its breaks and indents', async ({ editor }) => {
  const code = 'def f():\n    if a:\n\t\tb()\n    return 1';
  await editor.press('Code block');
  await editor.paste({
    'text/plain': code,
    'text/html': `<div>${code.replaceAll('\n', '</div><div>')}</div>`,
  });
  expect(await lines(editor)).toEqual([code]);
});

test('a pasted image or frame is never fetched, and a link keeps its address', async ({
  page,
  editor,
  baseURL,
}) => {
  const fetched: string[] = [];
  page.on('request', (request) => request.url().includes('/remote') && fetched.push(request.url()));
  const remote = `${baseURL}/remote`;
  await editor.paste({
    'text/html': `<p style="background: url(${remote}/a)"><img src="${remote}/b"><a href="${remote}/c">link</a></p><iframe src="${remote}/d"></iframe>`,
  });
  await expect(editor.body.getByRole('link')).toHaveAttribute('href', `${remote}/c`);
  await editor.body.getByRole('link').click();
  await editor.leave();
  expect(fetched).toEqual([]);
});

test('a long web page, copied and pasted, is kept word for word and found', async ({
  page,
  context,
  home,
  editor,
  search,
}) => {
  const section = (number: number) => `
    <section><h2>Chapter ${number}</h2><p>Tides <em>rise</em> and <b>fall</b> at <a href="#${number}">station${number}</a>.<br>Twice a day.</p>
    <ul><li>spring<ul><li>neap</li></ul></li></ul><blockquote>Time and tide</blockquote><pre>height =\n  ${number}</pre>
    <table><caption>Heights</caption><tr><td>high</td><td>low</td></tr></table></section>`;
  const source = await context.newPage();
  await source.setContent(Array.from({ length: 300 }, (_, number) => section(number)).join(''));
  const words = (await source.locator('body').innerText()).match(/\S+/g);
  await source.keyboard.press('ControlOrMeta+a');
  await source.keyboard.press('ControlOrMeta+c');
  await source.close();
  await page.keyboard.press('ControlOrMeta+v');
  await editor.leave();

  await home.launch();
  await search.open('station299');
  await search.rows.click();
  await expect(editor.body.locator('h2')).toHaveCount(300);
  expect((await editor.body.innerText()).match(/\S+/g)).toEqual(words);
});

test('a paste past the limit is refused whole', async ({ editor }) => {
  await editor.type('kept');
  for (const length of [999_997, 20_000_000]) {
    await editor.paste({ 'text/plain': 'word '.repeat(length / 5 + 1).slice(0, length) });
    await expect(editor.notice).toContainText('up to 1,000,000 characters');
    await expect(editor.body).toHaveText('kept');
  }
});
