import type { Language, NotificationDetail } from '@sivitas/contract';
import { html } from 'hono/html';
import { emailTexts } from './texts';

type Markup = ReturnType<typeof html>;

export interface EmailView {
  language: Language;
  institutionName: string;
  heading: string;
  title: string;
  senderName?: string;
  body: string;
  details: NotificationDetail[];
  linkUrl: string;
}

// Many mail clients drop style sheets and ignore max-width outside tables.
const styles = {
  page: 'margin:0;padding:24px 12px;background:#f7f8fb',
  frame:
    'width:100%;max-width:560px;margin:0 auto;table-layout:fixed;border-spacing:0;overflow-wrap:break-word;font:15px/24px Segoe UI,Roboto,Helvetica,Arial,sans-serif;color:#374151',
  banner:
    'padding:20px 24px;border-radius:16px 16px 0 0;border-bottom:4px solid #fbbf24;background:#312e81;color:#ffffff;font-size:17px;font-weight:700',
  card: 'padding:24px;border:1px solid #e5e7eb;border-top:0;border-radius:0 0 16px 16px;background:#ffffff',
  heading: 'font-size:13px;font-weight:700;color:#4f46e5',
  title: 'margin:4px 0;font-size:24px;line-height:32px;color:#111827',
  secondary: 'font-size:13px;line-height:20px;color:#5f6776',
  detail: 'margin-top:8px;padding:12px 16px;border-radius:12px;background:#f7f8fb',
  value: 'font-weight:700;color:#111827',
  button:
    'display:inline-block;margin-top:16px;padding:12px 24px;border-radius:14px;background:#4f46e5;color:#ffffff;font-weight:700;text-decoration:none',
  footer: 'padding:16px 24px;text-align:center;font-size:12px;line-height:18px;color:#5f6776',
};

function renderDetail(
  { field, value, previousValue }: NotificationDetail,
  language: Language,
): Markup {
  const texts = emailTexts[language];
  return html`<div style="${styles.detail}">
    <div style="${styles.secondary}">${texts.fields[field]}</div>
    <div style="${styles.value}">${value}</div>
    ${previousValue && html`<div style="${styles.secondary}">${texts.previously}: <s>${previousValue}</s></div>`}
  </div>`;
}

function renderCard(view: EmailView): Markup {
  const texts = emailTexts[view.language];
  return html`<div style="${styles.heading}">${view.heading}</div>
    <h1 style="${styles.title}">${view.title}</h1>
    ${view.senderName && html`<div style="${styles.secondary}">${texts.from} ${view.senderName}</div>`}
    <p>${view.body.split('\n').map(line => html`${line}<br />`)}</p>
    ${view.details.map(detail => renderDetail(detail, view.language))}
    <a href="${view.linkUrl}" style="${styles.button}">${texts.openApp}</a>`;
}

export function renderEmailHtml(view: EmailView): Markup {
  const { language, institutionName } = view;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${view.title}</title>
      </head>
      <body style="${styles.page}">
        <table role="presentation" style="${styles.frame}">
          <tr>
            <td style="${styles.banner}">${institutionName}</td>
          </tr>
          <tr>
            <td style="${styles.card}">${renderCard(view)}</td>
          </tr>
          <tr>
            <td style="${styles.footer}">${emailTexts[language].footer} ${institutionName}.</td>
          </tr>
        </table>
      </body>
    </html>`;
}

export function renderEmailText(view: EmailView): string {
  const texts = emailTexts[view.language];
  const detailLines = view.details.map(({ field, value, previousValue }) => {
    const line = `${texts.fields[field]}: ${value}`;
    return previousValue ? `${line} (${texts.previously}: ${previousValue})` : line;
  });
  const paragraphs = [
    `${view.heading}: ${view.title}`,
    view.senderName && `${texts.from} ${view.senderName}`,
    view.body,
    detailLines.join('\n'),
    `${texts.openApp}: ${view.linkUrl}`,
    `${texts.footer} ${view.institutionName}.`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
