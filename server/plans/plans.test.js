import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { PLAN_BOUNDS } from '../sample/site.js';
import { box, path, picture } from '../sample/svg.js';
import { createCrew } from '../testing/crew.js';
import { serverForTest, useServer } from '../testing/server.js';
import { PHOTO, photoRequest, planRequest, storedFiles } from '../testing/uploads.js';

const server = useServer();

async function expectOpacity(person, url, opacity) {
  const alpha = (await sharp(await person.call('GET', url)).stats()).channels[3] ?? { min: 255, max: 255 };
  for (const level of [alpha.min, alpha.max]) expect(Math.abs(level / 255 - opacity)).toBeLessThan(0.02);
}

describe('site plans', () => {
  it('are listed for every member, with the first as the active one', async () => {
    const crew = await createCrew(server);
    const socket = await crew.contractor.connect();
    const plans = [await crew.manager.call(...planRequest(crew)), await crew.manager.call(...planRequest(crew))];
    expect(plans[0]).toMatchObject({ name: 'C-101', ...PLAN_BOUNDS, opacity: 0.8, uploadedBy: crew.manager.id });
    expect(await crew.contractor.list(`${crew.path}/plans`)).toEqual(plans);
    expect(await crew.contractor.call('GET', crew.path)).toMatchObject({ activePlanId: plans[0].id });
    expect(await socket.next('project:updated')).toEqual({ projectId: crew.project.id });
  });

  it('name the cause of wrong corners', async () => {
    const crew = await createCrew(server);
    const { status, body } = await crew.manager.send(...planRequest(crew, { neLat: 30.59 }));
    expect([status, body.fields.neLat]).toEqual([400, expect.stringContaining('latitudes are swapped')]);
  });

  it('are served at 4096 px when larger, with thin lines still dark on clean white', async () => {
    const crew = await createCrew(server);
    const size = { width: 8192, height: 1024 };
    const sheet = picture(size, box([0, 0], 8192, 1024, { fill: 'white' }), path('M4000 0h2v1024h-2z'));
    const plan = await crew.manager.call(...planRequest(crew, { bytes: await sharp(sheet).png().toBuffer() }));
    expect(plan).toMatchObject({ width: 4096, height: 512 });
    expect(await sharp(await crew.field.call('GET', plan.thumbnailUrl)).metadata()).toMatchObject({
      width: 480,
      height: 60,
    });
    const strip = { left: 1996, top: 200, width: 9, height: 1 };
    const across = await sharp(await crew.field.call('GET', plan.imageUrl))
      .extract(strip)
      .extractChannel(0)
      .raw()
      .toBuffer();
    expect(across[4]).toBeLessThan(80);
    expect([across[0], across[8]]).toEqual([255, 255]);
  });

  it('have their opacity in the overlay, whose address changes with it alone', async () => {
    const own = await serverForTest();
    const crew = await createCrew(own);
    const plan = await crew.manager.call(...planRequest(crew, { opacity: 0.6 }));
    await expectOpacity(crew.field, plan.overlayUrl, 0.6);
    await expectOpacity(crew.field, plan.imageUrl, 1);
    const moved = { name: 'C-102', ...PLAN_BOUNDS, neLat: 30.61 };
    expect(await crew.manager.call('PATCH', `/plans/${plan.id}`, moved)).toEqual({ ...plan, ...moved });

    for (const opacity of [0.2, 1]) {
      const faded = await crew.manager.call('PATCH', `/plans/${plan.id}`, { opacity });
      expect(faded.overlayUrl).not.toBe(plan.overlayUrl);
      await expectOpacity(crew.field, faded.overlayUrl, opacity);
    }
    expect(await storedFiles(own.settings.dataDir)).toHaveLength(3);
  });

  it('hand "active" on when deleted, and take their files with them', async () => {
    const own = await serverForTest();
    const crew = await createCrew(own);
    const plans = [await crew.manager.call(...planRequest(crew)), await crew.manager.call(...planRequest(crew))];
    for (const [index, plan] of plans.entries()) {
      await crew.manager.call('DELETE', `/plans/${plan.id}`);
      expect(await crew.field.call('GET', crew.path)).toMatchObject({ activePlanId: plans[index + 1]?.id ?? null });
      expect((await crew.field.send('GET', plan.imageUrl)).status).toBe(404);
    }
    expect(await storedFiles(own.settings.dataDir)).toEqual([]);
  });
});

it("removes a deleted project's files, and no other's", async () => {
  const own = await serverForTest();
  const [gone, kept] = [await createCrew(own), await createCrew(own)];
  await gone.manager.call(...planRequest(gone));
  await gone.field.call(...photoRequest(await gone.ticket()));
  const photo = await kept.field.call(...photoRequest(await kept.ticket()));
  await gone.manager.call('DELETE', gone.path, { name: gone.project.name });
  expect(await storedFiles(own.settings.dataDir)).toHaveLength(2);
  expect(await kept.field.call('GET', photo.url)).toEqual(PHOTO);
});
