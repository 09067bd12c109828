import { File } from 'expo-file-system';

import { readSharedFile, supplyPickedFile } from '@test/files';

import { pickFile } from './pickFile';
import { shareTextFile } from './shareTextFile';

describe('pickFile', () => {
  it('returns the bytes of a file at the size limit', async () => {
    supplyPickedFile('abc');

    expect(await pickFile(3)).toEqual({ status: 'picked', bytes: new Uint8Array([97, 98, 99]) });
  });

  it('does not read a file over the size limit', async () => {
    supplyPickedFile('abcd');
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    expect(await pickFile(3)).toEqual({ status: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports a dismissed picker', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null });

    expect(await pickFile(3)).toEqual({ status: 'canceled' });
  });
});

describe('shareTextFile', () => {
  it('replaces an earlier file of the same name', async () => {
    await shareTextFile({ fileName: 'log.csv', mimeType: 'text/csv', content: 'Longer content' });
    await shareTextFile({ fileName: 'log.csv', mimeType: 'text/csv', content: 'Öl' });

    expect(readSharedFile()).toEqual({ fileName: 'log.csv', mimeType: 'text/csv', content: 'Öl' });
  });

  it.each([
    ['../GS 1200/Adv?.csv', '-GS 1200-Adv-.csv'],
    [`${'a'.repeat(300)}.ics`, `${'a'.repeat(60)}.ics`],
  ])('makes the file name %# safe', async (fileName, expected) => {
    await shareTextFile({ fileName, mimeType: 'text/plain', content: '' });

    expect(readSharedFile().fileName).toBe(expected);
  });
});
