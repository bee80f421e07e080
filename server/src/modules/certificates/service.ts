import {
  createDateFormatter,
  hasCertificate,
  idSchema,
  PDF_MIME_TYPE,
  type ActivityHistoryEntry,
  type Certificate,
  type Language,
  type Page,
  type PageQuery,
} from '@sivitas/contract';
import type { Dependencies, MemberContext } from '../../context';
import { AppError } from '../../errors';
import { createDownload, type Download } from '../../http/downloads';
import { mapPage } from '../../http/pagination';
import { renderCertificatePdf } from './pdf';
import {
  findCertificateById,
  findOwnCertificate,
  selectPastParticipations,
  type CertificateRow,
} from './repository';

/** All that the public verification page may show. */
export type Verification =
  | { status: 'unknown' | 'revoked' }
  | {
      status: 'valid';
      fullName: string;
      activityTitle: string;
      institutionName: string;
      dateText: string;
    };

function formatActivityDates(row: CertificateRow, language: Language): string {
  const { formatDate } = createDateFormatter(language, row.timezone);
  const startDate = formatDate(row.startAt, 'long');
  const endDate = formatDate(row.endAt, 'long');
  return startDate === endDate ? startDate : `${startDate} – ${endDate}`;
}

async function getValidCertificateRow(
  context: MemberContext,
  activityId: string,
): Promise<CertificateRow> {
  const row = await findOwnCertificate(context, activityId);
  if (row && hasCertificate(row, context.now)) return row;
  throw new AppError('not_found', `the caller has no certificate for activity ${activityId}`);
}

function toCertificate({ config }: MemberContext, row: CertificateRow): Certificate {
  return {
    activityId: row.activityId,
    activityTitle: row.activityTitle,
    startAt: row.startAt,
    fullName: row.fullName,
    number: row.certificateNumber,
    verificationUrl: `${config.publicUrl}/certificates/${row.certificateId}`,
    fileUrl: `/activities/${row.activityId}/certificate/file`,
    fileName: `Sertifikat ${row.certificateNumber.replaceAll('/', '-')}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}

export async function getCertificate(
  context: MemberContext,
  activityId: string,
): Promise<Certificate> {
  return toCertificate(context, await getValidCertificateRow(context, activityId));
}

export async function exportCertificate(
  context: MemberContext,
  activityId: string,
): Promise<Download> {
  const row = await getValidCertificateRow(context, activityId);
  const { number, verificationUrl, fileName } = toCertificate(context, row);
  const dateText = formatActivityDates(row, 'id');
  const bytes = await renderCertificatePdf({ ...row, number, verificationUrl, dateText });
  return createDownload(fileName, PDF_MIME_TYPE, bytes);
}

/** `certificateId` can be any text, because a mistyped address also gets an answer. */
export async function verifyCertificate(
  { database, clock }: Dependencies,
  certificateId: string,
  language: Language,
): Promise<Verification> {
  if (!idSchema.safeParse(certificateId).success) return { status: 'unknown' };
  const row = await findCertificateById(database, certificateId);
  if (!row) return { status: 'unknown' };
  if (!hasCertificate(row, clock.getTime())) return { status: 'revoked' };
  const { fullName, activityTitle, institutionName } = row;
  const dateText = formatActivityDates(row, language);
  return { status: 'valid', fullName, activityTitle, institutionName, dateText };
}

export async function listActivityHistory(
  context: MemberContext,
  query: PageQuery,
): Promise<Page<ActivityHistoryEntry>> {
  return mapPage(await selectPastParticipations(context, query), row => ({
    activityId: row.activityId,
    activityTitle: row.activityTitle,
    startAt: row.startAt,
    endAt: row.endAt,
    place: row.place,
    checkedInAt: row.checkedInAt,
    certificateNumber: hasCertificate(row, context.now) ? row.certificateNumber : null,
  }));
}
