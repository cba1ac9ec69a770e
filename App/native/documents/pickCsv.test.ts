import { pick } from '@react-native-documents/picker';

import { documents } from './documents';

test('a chosen list is read from where the picker says, and cancelling is no error', async () => {
  const uri = 'content://downloads/7';
  const bytes = new ArrayBuffer(3);
  const reading = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ arrayBuffer: async () => bytes });
  pick
    .mockResolvedValueOnce([{ uri, name: 'week 2.csv', size: 3 }])
    .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  const [file] = await documents.pickCsv();
  expect(file).toMatchObject({ name: 'week 2.csv', size: 3 });
  expect(reading).not.toHaveBeenCalled();
  expect(await file.arrayBuffer()).toBe(bytes);
  expect(reading).toHaveBeenCalledWith(uri);
  expect(await documents.pickCsv()).toEqual([]);
});
