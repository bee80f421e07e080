import type { Language } from '@sivitas/contract';
import { html } from 'hono/html';
import type { HtmlPage } from '../../http/htmlPage';
import type { Verification } from './service';

const textByLanguage = {
  en: {
    valid: { title: 'Valid certificate', body: 'It matches the institution’s records.' },
    revoked: { title: 'Certificate revoked', body: 'This certificate is no longer valid.' },
    unknown: { title: 'Certificate not found', body: 'Check the address, or scan the code again.' },
    labels: { name: 'Name', activity: 'Activity', institution: 'Institution', date: 'Date' },
  },
  id: {
    valid: { title: 'Sertifikat sah', body: 'Sesuai dengan catatan institusi.' },
    revoked: { title: 'Sertifikat dicabut', body: 'Sertifikat ini sudah tidak berlaku.' },
    unknown: { title: 'Sertifikat tidak ditemukan', body: 'Periksa alamatnya, atau pindai ulang.' },
    labels: { name: 'Nama', activity: 'Kegiatan', institution: 'Institusi', date: 'Tanggal' },
  },
};

const BANNER_STYLE =
  'display: flex; gap: 10px; padding: 12px 14px; border-radius: 12px; color: #fff; font-weight: 600';

function renderBanner(message: string, isValid: boolean): HtmlPage['content'] {
  return html`<p style="${BANNER_STYLE}; background: ${isValid ? '#15803d' : '#be123c'}">
    <span aria-hidden="true">${isValid ? '✓' : '✕'}</span>${message}
  </p>`;
}

export function createVerificationPage(verification: Verification, language: Language): HtmlPage {
  const { labels } = textByLanguage[language];
  const { title, body } = textByLanguage[language][verification.status];
  if (verification.status !== 'valid') {
    return { language, title, content: renderBanner(body, false) };
  }
  const content = html`${renderBanner(body, true)}
    <dl>
      <dt>${labels.name}</dt>
      <dd>${verification.fullName}</dd>
      <dt>${labels.activity}</dt>
      <dd>${verification.activityTitle}</dd>
      <dt>${labels.institution}</dt>
      <dd>${verification.institutionName}</dd>
      <dt>${labels.date}</dt>
      <dd>${verification.dateText}</dd>
    </dl>`;
  return { language, title, content };
}
