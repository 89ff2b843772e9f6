import { expect, test } from 'vitest';
import { freeze } from '@toeboard/domain';
import { onBothServers } from '../support/both-servers';
import { codeOf } from '../support/code-of';
import { DAY, HOUR } from '../support/manual-clock';
import { bodiesFor, clientOf, signIn, withPhoto } from '../support/caller';

onBothServers((newSite) => {
  test('signing in gives the user and their organisation’s modules', async () => {
    const site = await newSite();
    await site.admin.setModules(['forms', 'clock']);
    const { user } = await signIn(site, { ...site.worker, email: site.worker.email.toUpperCase() });
    expect(user).toMatchObject({ id: site.worker.id, role: 'worker', modules: ['forms', 'clock'] });
  });

  test('a wrong password, an unknown address and a disabled account give nothing away', async () => {
    const site = await newSite();
    const { api } = clientOf(site);
    const { email, password, id } = site.worker;
    await site.admin.updatePerson(id, { active: false });
    expect(await codeOf(api.login({ email, password: 'wrong' }))).toBe('wrong_credentials');
    expect(await codeOf(api.login({ email: `x${email}`, password }))).toBe('wrong_credentials');
    expect(await codeOf(api.login({ email, password }))).toBe('account_disabled');
    expect(await codeOf(api.forgot(`x${email}`))).toBeNull();
    expect(await codeOf(api.ping())).toBeNull();
  });

  test('an access token expires, and one refresh token renews it again and again', async () => {
    const site = await newSite();
    const worker = await signIn(site, site.worker);
    for (const wait of [HOUR, 60 * DAY, 60 * DAY]) {
      await site.clock.advance(wait);
      expect(await codeOf(worker.pull())).toBe('token_expired');
      worker.token = await worker.api.refresh(worker.refreshToken);
      expect(await codeOf(worker.pull())).toBeNull();
    }
    await site.clock.advance(91 * DAY);
    expect(await codeOf(worker.api.refresh(worker.refreshToken))).toBe('signed_out');
  });

  test('signing out ends that sign-in and no other', async () => {
    const site = await newSite();
    const [one, other] = [await signIn(site, site.worker), await signIn(site, site.worker)];
    await one.api.logout(one.refreshToken);
    await one.api.logout(one.refreshToken);
    expect(await codeOf(one.pull())).toBe('signed_out');
    expect(await codeOf(one.api.refresh(one.refreshToken))).toBe('signed_out');
    expect(await codeOf(other.pull())).toBeNull();
  });

  test('a handover token reads nothing, and sends only what an admin has taken in', async () => {
    const site = await newSite();
    const worker = await signIn(site, site.worker);
    const photo = worker.newPhoto();
    const { inspection } = bodiesFor(site);
    const [taken, discarded] = [inspection(withPhoto(photo)), inspection()];
    await site.admin.updatePerson(site.worker.id, { active: false });
    const { code, handover } = await worker.pull().catch((error) => error);
    expect([code, handover.userId]).toEqual(['account_disabled', site.worker.id]);

    worker.token = handover.token;
    expect(await codeOf(worker.pull())).toBe('token_expired');
    expect(await worker.send('record', taken)).toMatchObject({ code: 'account_disabled' });

    const writes = [taken, discarded].map((body) => ({
      ...body,
      type: 'record',
      hash: freeze(body).hash,
      queuedAt: body.createdAt,
      files: 0,
    }));
    const decisions = ['take', 'discard'].map((decision, i) => ({
      hash: writes[i].hash,
      decision,
    }));
    await site.admin.decideHandover(site.worker.id, decisions);
    expect(await worker.api.reportHeld(worker.token, { drafts: 0, writes })).toEqual({ decisions });
    expect(await worker.send('record', taken)).toMatchObject({ status: 200 });
    expect(await codeOf(worker.upload(photo, taken.id))).toBeNull();
    for (const body of [discarded, { ...taken, lat: 1, lng: 1 }]) {
      expect(await worker.send('record', body)).toMatchObject({ code: 'account_disabled' });
    }
  });
});
