import { heading } from './support/articles';
import { expect, test, WIDE } from './support/fixtures';
import { button, field } from './support/page';

const wordItem = (level, label, words) =>
  `<p class=MsoListParagraph style='text-indent:-.25in;mso-list:l0 level${level} lfo1'><![if !supportLists]><span
style='font-family:Symbol'><span style='mso-list:
Ignore'>${label}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${words}<o:p></o:p></p>\n\n`;

const FROM_WORD = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head>
<style><!-- p.MsoNormal {margin:0in;} --></style></head><body><!--StartFragment-->
<h1><a name="_Toc1"><b>Travel</b></a><o:p></o:p></h1>
<p class=MsoNormal>Book <b><span lang=EN-GB>ear</span></b><b>ly </b>at
<a href="https://travel.example/a_b">the portal</a>, and save it in \\\\files\\hr_forms.<o:p></o:p></p>
<p class=MsoNormal><b><o:p>&nbsp;</o:p></b></p>
${wordItem(1, '1.', 'Ask')}${wordItem(2, 'o', 'In <i>writing</i>')}${wordItem(1, '2.', 'Go')}
<table class=MsoTableGrid>
 <tr><td><p class=MsoNormal>City</p></td><td colspan=2><p class=MsoNormal>Limit</p></td></tr>
 <tr><td rowspan=2><p>Rome</p><p>Milan</p></td><td>Hotel</td><td>120|140</td></tr>
 <tr><td>Meals</td><td><p>&nbsp;</p></td></tr>
</table><!--EndFragment--></body></html>`;

const docsText = (words, weight = 400) =>
  `<span style="font-size:11pt;font-weight:${weight};font-style:normal;text-decoration:none;white-space:pre-wrap;">${words}</span>`;
const docsItem = (words) => `<li dir="ltr"><p role="presentation">${docsText(words)}</p></li>`;
const fromDocs = (content) =>
  `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1">${content}</b>`;

const FROM_DOCS = fromDocs(
  `<h2>${docsText('Plan')}</h2><p>${docsText('We ')}${docsText('must', 700)}${docsText(' ship.')}</p><br>` +
    `<ul>${docsItem('Design')}<ul>${docsItem('Logo')}</ul>${docsItem('Build')}</ul>`,
);

const FROM_A_PAGE = `<table role="presentation"><tr><td><h3>News</h3></td></tr><tr><td>
<p>2 * 3 <img src="/tracker.png" onerror="window.ran = true"><a href="javascript:alert(1)">here</a></p>
<script>window.ran = true</script><pre><code>a_b</code></pre></td></tr></table>`;

test('pasted text keeps its headings, lists, tables, links and bold', async ({ open, company }) => {
  const page = await open(company.admin, 'about:blank', WIDE);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Without the security policy, which would hide whether anything pasted can run.
  await page.context().route('**/articles/new', async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body, contentType: 'text/html' });
  });
  const converter = page.waitForResponse(/markdownOf/);
  const headers = (await page.goto('/articles/new')).headers();
  expect(headers).not.toHaveProperty('content-security-policy');
  await (await converter).finished();
  await field(page, 'Title').fill('Rules');
  const body = field(page, 'Text');

  async function paste(html, before = '') {
    await body.fill(before);
    await page.evaluate((html) => {
      function copy(event) {
        event.clipboardData.setData('text/html', html);
        event.clipboardData.setData('text/plain', '*plain*');
        event.preventDefault();
      }
      document.addEventListener('copy', copy, { once: true });
      document.execCommand('copy');
    }, html);
    await page.keyboard.press('Control+v');
  }

  await paste(fromDocs(docsText('*plain*')));
  await expect(body).toHaveValue('*plain*');

  await paste(fromDocs(docsText('now', 700)), 'Go ');
  await expect(body).toHaveValue('Go **now**');
  await page.keyboard.press('Control+z');
  await expect(body).toHaveValue('Go ');

  await paste(FROM_DOCS, 'Intro');
  await expect(body).toHaveValue(
    'Intro\n\n## Plan\n\nWe **must** ship.\n\n- Design\n  - Logo\n- Build\n\n',
  );

  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await paste(FROM_A_PAGE);
  await expect(body).toHaveValue('### News\n\n2 \\* 3 here\n\n```\na_b\n```\n\n');

  await paste(FROM_WORD);
  await expect(body).toHaveValue(
    [
      '# Travel\n',
      'Book **early** at [the portal](https://travel.example/a_b), and save it in \\\\files\\hr_forms.\n',
      '1. Ask\n   - In *writing*\n2. Go\n',
      '| City | Limit |  |\n| --- | --- | --- |',
      '| Rome Milan | Hotel | 120\\|140 |\n|  | Meals |  |\n\n',
    ].join('\n'),
  );
  await button(page, 'Publish').click();
  await expect(heading(page, 'Comments')).toBeVisible();
  await expect(heading(page, 'Travel')).toBeVisible();
  await expect(page.getByRole('link', { name: 'the portal' })).toBeVisible();
  await expect(page.getByRole('cell', { name: '120|140' })).toBeVisible();
  expect(requested.join()).not.toContain('tracker');
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
});
