import escape from 'escape-html';
import sharp from 'sharp';

import {
  asSentence,
  BRAND,
  i18n,
  joinSentences,
  languageTag,
  markSvg,
  TAGLINE,
} from '@stowshot/data';

import type { Mail } from './mailer';

export interface Fact {
  label: string;
  value: string;
  note?: string | undefined;
}

/** What a mail says, in plain text. */
export interface Letter extends Pick<Mail, 'replyTo'> {
  subject: string;
  heading: string;
  body: string;
  /** The sender's own words. */
  quote?: string | null;
  /** What is wrong, each in a box. `more` says how many are left out. */
  findings?: { items: Fact[]; more?: string | undefined };
  facts?: Fact[];
  action?: { label: string; url: string };
  code?: { caption: string; value: string };
  footnote: string;
}

const MARK_ID = 'mark@stowshot';
const MARK_SIZE = 36;

function withColon(label: string): string {
  return i18n.t(
    { id: '{label}: [before what it names]', message: '{label}:' },
    { label },
  );
}

function factText({ label, value, note }: Fact): string {
  const line = value ? i18n.t('{label}: {value}', { label, value }) : label;
  return note ? `${line}\n  ${note}` : line;
}

function asText({
  heading,
  body,
  quote,
  findings,
  facts,
  action,
  code,
  footnote,
}: Letter): string {
  return [
    heading,
    body,
    quote?.replace(/^/gm, '> '),
    ...(findings?.items.map(factText) ?? []),
    findings?.more,
    facts?.map(factText).join('\n'),
    action && `${withColon(action.label)}\n${action.url}`,
    code && `${code.caption}\n${code.value}`,
    footnote,
    `-- \n${joinSentences([BRAND.name, TAGLINE()].map(asSentence))}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/* eslint-disable lingui/no-unlocalized-strings -- markup */
// Mail programs drop style sheets and modern layout, so this is tables and inline styles.
const SANS = `font-family:'IBM Plex Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const MONO = `font-family:'IBM Plex Mono',Menlo,Consolas,monospace`;
const SMALL = 'font-size:14px;line-height:20px;color:#62666D';
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';

function quoteHtml({ quote }: Letter): string {
  if (!quote) return '';
  return `
<p dir="auto" style="margin:20px 0 0;padding:2px 0 2px 16px;border-left:3px solid ${BRAND.colour};font-size:17px;line-height:25px">${escape(quote).replaceAll('\n', '<br>')}</p>`;
}

function noteHtml(note: string | undefined): string {
  return note
    ? `<div style="padding-top:2px;${SMALL}">${escape(note)}</div>`
    : '';
}

function findingsHtml({ findings }: Letter): string {
  if (!findings) return '';
  const boxes = findings.items.map(
    ({ label, value, note }) => `
<div style="margin:0 0 8px;padding:12px 16px;border-radius:8px;background:#FCE9E7;font-size:16px;line-height:23px">
<div style="font-weight:600;color:#BE2420">${escape(label)}</div><div dir="auto">${escape(value)}</div>${noteHtml(note)}</div>`,
  );
  return `<div style="margin-top:20px">${boxes.join('')}${noteHtml(findings.more)}</div>`;
}

function factsHtml({ facts = [] }: Letter): string {
  if (facts.length === 0) return '';
  const cell =
    'valign="top" style="padding:10px 0;border-top:1px solid #E0E0E5;font-size:15px;line-height:22px"';
  const rows = facts.map(
    ({ label, value, note }) => `
<tr><td width="42%" ${cell}><div style="padding-right:8px;color:#62666D">${escape(label)}</div></td><td ${cell}><div style="font-weight:600">${escape(value)}</div>${noteHtml(note)}</td></tr>`,
  );
  return `
<table ${TABLE} width="100%" style="margin-top:20px;table-layout:fixed">${rows.join('')}</table>`;
}

function actionHtml({ action }: Letter): string {
  if (!action) return '';
  const url = escape(action.url);
  return `
<table ${TABLE} style="margin-top:24px"><tr><td bgcolor="${BRAND.colour}" style="border-radius:8px">
<a href="${url}" style="display:inline-block;padding:14px 24px;font-size:17px;font-weight:600;color:${BRAND.onColour};text-decoration:none">${escape(action.label)}</a>
</td></tr></table>
<p style="margin:24px 0 0;${SMALL}">${escape(i18n.t('Or copy this link:'))}<br>
<a href="${url}" style="color:${BRAND.colour};word-break:break-all">${url}</a></p>`;
}

function codeHtml({ code }: Letter): string {
  if (!code) return '';
  return `
<p style="margin:24px 0 8px;padding-top:24px;border-top:1px solid #E0E0E5;${SMALL}">${escape(code.caption)}</p>
<p style="margin:0;padding:12px 8px;border-radius:8px;background:#F2F2F6;${MONO};font-size:14px;text-align:center;word-break:break-all">${escape(code.value)}</p>`;
}

function asHtml(letter: Letter): string {
  return `<!doctype html>
<html lang="${languageTag(i18n.language)}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(letter.subject)}</title></head>
<body style="margin:0;background:#F2F2F6">
<table ${TABLE} width="100%" bgcolor="#F2F2F6"><tr><td align="center" style="padding:32px 16px">
<table ${TABLE} width="100%" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;${SANS};color:#111416;text-align:left">
<tr><td style="padding:0 0 20px;font-size:20px;font-weight:600">
<img src="cid:${MARK_ID}" alt="" width="${MARK_SIZE}" height="${MARK_SIZE}" style="margin-right:10px;vertical-align:middle"><span style="vertical-align:middle">${BRAND.name}</span>
</td></tr>
<tr><td bgcolor="#FFFFFF" style="padding:28px 24px;border-radius:8px">
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px;font-weight:600">${escape(letter.heading)}</h1>
<p style="margin:0;font-size:17px;line-height:25px">${escape(letter.body)}</p>${quoteHtml(letter)}${findingsHtml(letter)}${factsHtml(letter)}${actionHtml(letter)}${codeHtml(letter)}
</td></tr>
<tr><td style="padding:16px 24px 0;${SMALL}">${escape(letter.footnote)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}
/* eslint-enable lingui/no-unlocalized-strings */

// Few mail programs show SVG. Three times the size stays sharp on a phone.
const mark = await sharp(Buffer.from(markSvg()))
  .resize(MARK_SIZE * 3)
  .png()
  .toBuffer();

export function composeMail(to: string, letter: Letter): Mail {
  return {
    to,
    replyTo: letter.replyTo,
    headers: { 'Content-Language': languageTag(i18n.language) },
    subject: letter.subject,
    text: asText(letter),
    html: asHtml(letter),
    attachments: [{ cid: MARK_ID, filename: 'stowshot.png', content: mark }],
  };
}
