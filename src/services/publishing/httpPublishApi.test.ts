import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { httpPublishApi } from './httpPublishApi';

const UPLOAD = { deviceId: 'phone', revision: 7, overwrite: false, fileName: 'Régate été.html', html: '<p>Søfugl</p>' };

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { siteUrl: `http://127.0.0.1:${server.address().port}`, eventId: 'event', token: 'token' };
}

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

it('uploads a multipart body that a standard parser reads', async () => {
  let form;
  const endpoint = await startServer(async (request, response) => {
    form = await new Response(await readText(request), { headers: request.headers }).formData();
    response.end('{"tvUrl":""}');
  });

  await httpPublishApi.putPublication(endpoint, UPLOAD);

  expect([form.get('revision'), form.get('file').name, await form.get('file').text()]).toEqual([
    '7',
    UPLOAD.fileName,
    UPLOAD.html,
  ]);
});

it('passes on the error code of the API', async () => {
  const endpoint = await startServer((_, response) =>
    response.writeHead(409).end('{"code":"other_device_published","message":""}'),
  );

  await expect(httpPublishApi.putPublication(endpoint, UPLOAD)).rejects.toMatchObject({
    details: { code: 'other_device_published' },
  });
});

it.each(['putPublication', 'deletePublication'])(
  'does not take a sign-in page for success in %s',
  async (methodName) => {
    const endpoint = await startServer((_, response) => response.end('<html>Sign in to Wi-Fi</html>'));

    await expect(httpPublishApi[methodName](endpoint, UPLOAD)).rejects.toMatchObject({
      details: { code: 'unexpected_response' },
    });
  },
);

it('aborts a request after 10 seconds', async () => {
  const endpoint = await startServer(() => jest.advanceTimersByTime(10_000));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  await expect(httpPublishApi.putPublication(endpoint, UPLOAD)).rejects.toMatchObject({
    details: { code: 'no_response' },
  });
});
