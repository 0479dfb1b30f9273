import { randomUUID } from 'node:crypto';
import { allPages } from '../app/services/api/http';
import { QUESTIONS } from '../app/test-utils/samples';
import { onBothServers, refusalOf } from './support/onBothServers';

onBothServers((site) => {
  test('a create repeated under one clientId makes one template, and is stale if its content differs', async () => {
    const request = { clientId: randomUUID(), name: 'Dock check', questions: QUESTIONS };
    const [template, repeat] = await Promise.all([request, request].map(site.admin.createTemplate));
    expect(template).toMatchObject({ id: request.clientId, version: 1 });
    expect(repeat).toEqual(template);
    const edited = site.admin.createTemplate({ ...request, name: 'Yard check' });
    expect(await refusalOf(edited)).toMatchObject({ code: 'stale', template });
    const listed = await allPages(site.admin.listTemplates);
    expect(listed.filter(({ name }) => name.endsWith('check'))).toEqual([template]);
  });

  test('a supervisor who asks for all gets inactive templates, and a picker does not', async () => {
    const template = await site.admin.createTemplate({ name: 'Old', questions: QUESTIONS, active: false });
    const listedFor = async (role) => allPages((await site.user(role)).listTemplates, { all: true });
    expect(await listedFor('supervisor')).toContainEqual(template);
    expect(await listedFor('picker')).not.toContainEqual(template);
  });
});
