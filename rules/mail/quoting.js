import { formatLabeledLines } from '../text.js';
import { addDisplayNames, formatAddressList, formatNamedAddress } from './recipients.js';

export const SEPARATOR_PATTERN =
  /^-{2,} ?(original message|원본 (메시지|메일)|ursprüngliche nachricht|message d'origine|原始邮件|元のメッセージ) ?-{2,}$/i;
const FORWARD_SEPARATOR = '---------- Forwarded message ----------';
const FORWARD_SEPARATOR_PATTERN =
  /^(-{2,} ?(forwarded message|전달된 메(시지|일))|begin forwarded)/i;
export const FROM_HEADER_PATTERN = /^(from|von|de|보낸 ?사람|发件人|差出人) ?[:：]/i;
const SENT_HEADER_PATTERN = /^(sent|gesendet|envoyé|보낸 ?날짜|发送时间|送信日時) ?[:：]/i;
const ATTRIBUTION_PATTERN = /(wrote|작성|schrieb.{0,200}|a écrit|escribió|写道|>) ?[:：]$/i;
const RULE_PATTERN = /^_{5,}$/;

/** Returns `mail` quoted for a reply. `dateLabel` is its date as the writer reads it. */
export function createReplyQuote(mail, dateLabel) {
  const quotedLines = splitLines(mail.body.trimEnd()).map((line) => (line ? `> ${line}` : '>'));
  return [`On ${dateLabel}, ${formatNamedAddress(mail.from)} wrote:`, ...quotedLines].join('\n');
}

export function createForwardQuote(mail, dateLabel) {
  const headerLines = formatLabeledLines([
    ['From', formatNamedAddress(mail.from)],
    ['Date', dateLabel],
    ['Subject', mail.subject],
    ['To', formatAddressList(addDisplayNames(mail, mail.to))],
    ['Cc', formatAddressList(addDisplayNames(mail, mail.cc))],
  ]);
  return [FORWARD_SEPARATOR, ...headerLines, '', mail.body].join('\n');
}

/**
 * Splits `body` into `{text, quotedText}`, where `quotedText` is the history at its end, or ''.
 * Answers between quotes, forwarded mail and a body that is all quotation stay in `text`.
 */
export function splitQuotedHistory(body) {
  const lines = splitLines(body);
  const trimmedLines = lines.map((line) => line.trim());
  const startIndex = Math.min(findHeaderBlock(trimmedLines), findTrailingQuote(trimmedLines));
  const text = lines.slice(0, startIndex).join('\n').trimEnd();
  if (startIndex === lines.length || text === '') return { text: body, quotedText: '' };
  return { text, quotedText: lines.slice(startIndex).join('\n').trim() };
}

const splitLines = (text) => text.split(/\r?\n/);

// Both finders return the index of the history's first line, or `lines.length`.

function findHeaderBlock(lines) {
  for (const [index, line] of lines.entries()) {
    if (FORWARD_SEPARATOR_PATTERN.test(line)) break;
    if (SEPARATOR_PATTERN.test(line)) return index;
    if (FROM_HEADER_PATTERN.test(line) && SENT_HEADER_PATTERN.test(lines[index + 1] ?? '')) {
      return RULE_PATTERN.test(lines[index - 1] ?? '') ? index - 1 : index;
    }
  }
  return lines.length;
}

function findTrailingQuote(lines) {
  let index = lines.length;
  while (index > 0 && (lines[index - 1] === '' || lines[index - 1].startsWith('>'))) index -= 1;
  if (lines.slice(index).every((line) => line === '')) return lines.length;
  if (!ATTRIBUTION_PATTERN.test(lines[index - 1] ?? '')) return index;
  const isAttributionWrapped =
    !lines[index - 1].startsWith('On ') && /^On .*\d/.test(lines[index - 2] ?? '');
  return isAttributionWrapped ? index - 2 : index - 1;
}
