import { File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.remove('runs');
});

test('writing creates the directories and replaces earlier content', async () => {
  await fileStore.write('runs/1/run.json', 'first');
  await fileStore.write('runs/1/run.json', '蓖麻油');
  expect(await fileStore.readText('runs/1/run.json')).toBe('蓖麻油');
});

test('a failed write keeps the earlier content', async () => {
  await fileStore.write('runs/run.json', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(fileStore.write('runs/run.json', 'second')).rejects.toThrow('No space');
  expect(await fileStore.readText('runs/run.json')).toBe('first');
});

test('a replacement that was cut off before its rename is completed on the next read', async () => {
  await fileStore.write('runs/run.json', 'complete');
  new File(Paths.document, 'runs/run.json').rename('run.json.replacement');
  expect(await fileStore.readText('runs/run.json')).toBe('complete');
});

test('appending creates the file and then extends it', async () => {
  await fileStore.append('runs/1/journal', 'a\n');
  await fileStore.append('runs/1/journal', 'b\n');
  expect(await fileStore.readText('runs/1/journal')).toBe('a\nb\n');
});

test('a range reads only its bytes', async () => {
  await fileStore.write('runs/video.mp4', Uint8Array.of(1, 2, 3, 4, 5));
  expect([...(await fileStore.readBytes('runs/video.mp4', { offset: 1, length: 3 }))]).toEqual([2, 3, 4]);
});

test('moving creates the directories of the destination', async () => {
  await fileStore.write('runs/draft.mp4', 'video');
  await fileStore.move('runs/draft.mp4', 'runs/2/video.mp4');
  expect(await fileStore.getSize('runs/draft.mp4')).toBeNull();
  expect(await fileStore.readText('runs/2/video.mp4')).toBe('video');
});

test('the size of a directory is that of its files', async () => {
  await fileStore.write('runs/1/a', 'abc');
  await fileStore.write('runs/2/b', 'de');
  expect(await fileStore.getSize('runs')).toBe(5);
});

test('a missing path reads as null and can be removed', async () => {
  await fileStore.remove('runs/missing');
  expect(await fileStore.readText('runs/missing')).toBeNull();
});
