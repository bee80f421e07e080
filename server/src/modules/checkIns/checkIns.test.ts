import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../app';
import { ApiClient } from '../../testing/apiClient';
import { insertSeminar } from '../../testing/checkInFactories';
import { getTimestamp, insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function createSeminar(options) {
  const server = await createTestServer();
  const seminar = await insertSeminar(server.campus, options);
  const submitCode = (code, api = seminar.registrant.api) =>
    api.post(`${seminar.path}/check-ins`, { code });
  return { ...server, ...seminar, submitCode };
}

function createWrongCode(code) {
  return (code.startsWith('0') ? '1' : '0') + code.slice(1);
}

describe('PUT /activities/:id/check-ins/:memberId', () => {
  it('records the time of the tap', async () => {
    const { campus, markCheckIn, getCheckedInAt } = await createSeminar();
    const markedAt = getTimestamp(campus, -10 * MINUTE_MS);

    await markCheckIn({ markedAt });

    expect(await getCheckedInAt()).toBe(markedAt);
  });

  it("caps markedAt at the server's time", async () => {
    const { campus, markCheckIn } = await createSeminar();

    const { body } = await markCheckIn({ markedAt: getTimestamp(campus, DAY_MS) });

    expect(Date.parse(body.checkedInAt)).toBeLessThan(Date.parse(getTimestamp(campus)));
  });

  it("keeps one record when an offline organizer's earlier tap arrives late", async () => {
    const { campus, organizer, path, markCheckIn } = await createSeminar();
    const offlineOrganizer = await insertMember(campus, { role: 'admin' });
    const { body: onlineCheckIn } = await markCheckIn();

    await markCheckIn({ markedAt: getTimestamp(campus, -5 * MINUTE_MS) }, offlineOrganizer);

    const { body } = await organizer.api.get(`${path}/registrations`);
    expect(body.items).toMatchObject([onlineCheckIn]);
  });

  it('ignores a replayed check-in that is older than its undo', async () => {
    const { campus, markCheckIn } = await createSeminar();
    const markedAt = getTimestamp(campus, -MINUTE_MS);
    await markCheckIn({ markedAt });
    await markCheckIn({ checkedIn: false });

    const response = await markCheckIn({ markedAt });

    expect(response).toMatchObject({ status: 200, body: { checkedInAt: null } });
  });

  it('keeps the latest of concurrent taps', async () => {
    const { campus, markCheckIn, getCheckedInAt } = await createSeminar();
    const tapTimes = [3, 1, 5, 2, 4].map(minutes => getTimestamp(campus, -minutes * MINUTE_MS));

    await Promise.all(tapTimes.map(markedAt => markCheckIn({ markedAt })));

    expect(await getCheckedInAt()).toBe(tapTimes[1]);
  });

  it.each([
    ['2 hours before startAt', 2 * HOUR_MS],
    ['a week after endAt', -7 * DAY_MS],
  ])('accepts a check-in %s', async (_description, startsInMs) => {
    const { markCheckIn } = await createSeminar({ startsInMs });

    const response = await markCheckIn();

    expect(response.status).toBe(200);
  });

  it.each([
    ['more than 2 hours before startAt', { startsInMs: 2 * HOUR_MS + 1000 }],
    ['for a cancelled activity', { activityColumns: { status: 'cancelled' } }],
  ])('returns 409 check_in_closed %s', async (_description, options) => {
    const { markCheckIn } = await createSeminar(options);

    const response = await markCheckIn();

    expect(response.body.code).toBe('check_in_closed');
  });

  it('returns 409 registration_required for a member who is not registered', async () => {
    const { organizer, path } = await createSeminar();

    const response = await organizer.api.put(`${path}/check-ins/${organizer.id}`, {
      checkedIn: true,
    });

    expect(response.body.code).toBe('registration_required');
  });

  it('does not restore a check-in when the member withdraws and registers again', async () => {
    const { registrant, path, markCheckIn, getCheckedInAt } = await createSeminar({
      startsInMs: HOUR_MS,
    });
    await markCheckIn();
    await registrant.api.delete(`${path}/registrations/me`);

    await registrant.api.post(`${path}/registrations`);

    expect(await getCheckedInAt()).toBeNull();
  });
});

describe('POST /activities/:id/check-ins', () => {
  it('accepts a code 29 s after it has left the screen', async () => {
    const { clock, getCheckInCode, submitCode } = await createSeminar();
    const { code, rotatesInMs } = await getCheckInCode();
    clock.advanceTime(rotatesInMs + 29_000);

    const response = await submitCode(code);

    expect(response).toMatchObject({ status: 201, body: { checkedInAt: expect.any(String) } });
  });

  it('refuses a code after 60 s', async () => {
    const { clock, getCheckInCode, submitCode } = await createSeminar();
    const { code } = await getCheckInCode();
    clock.advanceTime(MINUTE_MS);

    const response = await submitCode(code);

    expect(response.body.code).toBe('check_in_code_invalid');
  });

  it("refuses another activity's code", async () => {
    const { campus, submitCode } = await createSeminar();
    const { code } = await (await insertSeminar(campus)).getCheckInCode();

    const response = await submitCode(code);

    expect(response.body.code).toBe('check_in_code_invalid');
  });

  it('returns 409 check_in_closed from endAt', async () => {
    const { clock, activity, getCheckInCode, submitCode } = await createSeminar({
      startsInMs: -3 * HOUR_MS + 5000,
    });
    const { code } = await getCheckInCode();
    clock.setTime(activity.endAt);

    const response = await submitCode(code);

    expect(response.body.code).toBe('check_in_closed');
  });

  it('returns the first result to a retry whose code has expired', async () => {
    const { clock, getCheckInCode, submitCode } = await createSeminar();
    const { code } = await getCheckInCode();
    const firstResponse = await submitCode(code);
    clock.advanceTime(5 * MINUTE_MS);

    const response = await submitCode(code);

    expect(response.body).toEqual(firstResponse.body);
  });

  it('compares only 5 of 20 concurrent guesses through two instances', async () => {
    const { dependencies, registrant, getCheckInCode, submitCode } = await createSeminar();
    const apis = [registrant.api, new ApiClient(createApp(dependencies).request, registrant.token)];
    const wrongCode = createWrongCode((await getCheckInCode()).code);

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_item, index) => submitCode(wrongCode, apis[index % 2])),
    );

    expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(15);
  });

  it("does not count one member's guesses against another", async () => {
    const { insertRegistrant, getCheckInCode, submitCode } = await createSeminar();
    const otherRegistrant = await insertRegistrant();
    const { code } = await getCheckInCode();
    await Promise.all(Array.from({ length: 6 }, () => submitCode(createWrongCode(code))));

    const response = await submitCode(code, otherRegistrant.api);

    expect(response.status).toBe(201);
  });
});

describe("the page at the QR code's url", () => {
  it("links to the app's self check-in with the code", async () => {
    const { anonymousApi, activity, getCheckInCode } = await createSeminar();
    const { code, url } = await getCheckInCode();

    const { body } = await anonymousApi.get(url);

    expect(String(body)).toContain(`sivitas://activities/${activity.id}/check-in?code=${code}`);
  });

  it('does not name the activity', async () => {
    const { anonymousApi, activity, getCheckInCode } = await createSeminar();

    const { body } = await anonymousApi.get((await getCheckInCode()).url);

    expect(String(body)).not.toContain(activity.title);
  });
});
