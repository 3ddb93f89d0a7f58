import { createDurableStorage } from './storage';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';

it('stores a short value as the same JSON, too long for the manifest', async () => {
  const storage = createDurableStorage(new MemoryStorage());

  await storage.setItem('race', '{"number":1}');

  const text = await storage.getItem('race');
  expect([text.length, JSON.parse(text)]).toEqual([1025, { number: 1 }]);
});

it('fails the retry of a failed write while the manifest cannot be saved', async () => {
  const asyncStorage = new MemoryStorage();
  const storage = createDurableStorage(asyncStorage);
  asyncStorage.failingKeyPattern = /./;
  await storage.setItem('race', '{}').catch(() => {});

  asyncStorage.failingKeyPattern = /manifest/;

  await expect(storage.setItem('race', '{}')).rejects.toThrow('disk is full');
});
