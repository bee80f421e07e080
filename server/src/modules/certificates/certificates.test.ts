import { DAY_MS, HOUR_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { insertSeminar } from '../../testing/checkInFactories';
import { createTestServer } from '../../testing/testServer';

async function createAttendedSeminar(options) {
  const { campus, anonymousApi } = await createTestServer();
  const seminar = await insertSeminar(campus, { startsInMs: -DAY_MS, ...options });
  await seminar.markCheckIn();
  const getCertificate = () => seminar.registrant.api.get(`${seminar.path}/certificate`);
  return { ...seminar, anonymousApi, getCertificate };
}

async function createCertificate(options) {
  const seminar = await createAttendedSeminar(options);
  const certificate = (await seminar.getCertificate()).body;
  const getVerificationPage = () => seminar.anonymousApi.get(certificate.verificationUrl);
  return { ...seminar, certificate, getVerificationPage };
}

function listShownValues(page) {
  return [...String(page.body).matchAll(/<dd>(.*?)<\/dd>/g)].map(match => match[1]);
}

describe('GET /activities/:id/certificate', () => {
  it.each([
    ['before endAt', { startsInMs: -HOUR_MS }],
    ['when certificates are off', { activityColumns: { certificatesEnabled: false } }],
  ])('returns 404 %s', async (_description, options) => {
    const { getCertificate } = await createAttendedSeminar(options);

    const response = await getCertificate();

    expect(response.status).toBe(404);
  });

  it('keeps its number and address when a check-in is undone and repeated', async () => {
    const { certificate, markCheckIn, getCertificate } = await createCertificate();
    await markCheckIn({ checkedIn: false });

    await markCheckIn();

    expect((await getCertificate()).body).toEqual(certificate);
  });
});

describe('GET /activities/:id/certificate/file', () => {
  it('fits the longest name, title and place on one page', async () => {
    const longestText = 'W'.repeat(200);
    const { registrant, certificate } = await createCertificate({
      registrantColumns: { fullName: longestText },
      activityColumns: { title: longestText, place: longestText },
    });

    const { body } = await registrant.api.get(certificate.fileUrl);

    expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
});

describe('the verification page', () => {
  it('shows only the name, activity, institution and date', async () => {
    const { getVerificationPage } = await createCertificate();

    const page = await getVerificationPage();

    expect(listShownValues(page)).toEqual([
      'Ayu Lestari',
      'Seminar Nasional AI',
      'Universitas Nusantara',
      '8 Maret 2027',
    ]);
  });

  it('escapes markup in the title', async () => {
    const { getVerificationPage } = await createCertificate({
      activityColumns: { title: '<b>AI</b>' },
    });

    const page = await getVerificationPage();

    expect(listShownValues(page)).toContain('&lt;b&gt;AI&lt;/b&gt;');
  });

  it('returns 410 without the name once the check-in is undone', async () => {
    const { markCheckIn, getVerificationPage } = await createCertificate();
    await markCheckIn({ checkedIn: false });

    const page = await getVerificationPage();

    expect(page.status).toBe(410);
    expect(String(page.body)).not.toContain('Ayu Lestari');
  });

  it('returns 410 once the activity is cancelled', async () => {
    const { organizer, path, getVerificationPage } = await createCertificate();
    await organizer.api.patch(`${path}/status`, { status: 'cancelled' });

    const page = await getVerificationPage();

    expect(page.status).toBe(410);
  });

  it('answers in English to Accept-Language en-US', async () => {
    const { campus, certificate } = await createCertificate();
    const headers = { 'Accept-Language': 'en-US,id;q=0.5' };

    const response = await campus.sendRequest(certificate.verificationUrl, { headers });

    expect(await response.text()).toContain('Valid certificate');
  });

  it('explains a mistyped address', async () => {
    const { anonymousApi } = await createTestServer();

    const page = await anonymousApi.get('/certificates/mistyped');

    expect(String(page.body)).toContain('Sertifikat tidak ditemukan');
  });
});

describe('GET /me/activity-history', () => {
  it('lists an attended activity with its certificate number', async () => {
    const { registrant, activity } = await createAttendedSeminar();

    const { body } = await registrant.api.get('/me/activity-history');

    expect(body.items).toMatchObject([
      { activityId: activity.id, certificateNumber: expect.stringMatching(/^\d{6}\/SRT\/2027$/) },
    ]);
  });

  it('omits the number of a revoked certificate', async () => {
    const { registrant, markCheckIn } = await createAttendedSeminar();
    await markCheckIn({ checkedIn: false });

    const { body } = await registrant.api.get('/me/activity-history');

    expect(body.items).toMatchObject([{ checkedInAt: null, certificateNumber: null }]);
  });

  it('omits an activity that has not ended', async () => {
    const { registrant } = await createAttendedSeminar({ startsInMs: -HOUR_MS });

    const { body } = await registrant.api.get('/me/activity-history');

    expect(body.items).toEqual([]);
  });
});
