import { alterByte, buildProjectRecords } from '../support/backupFiles';
import { checkBackup, exportBackup, getStep, readUserData } from '../support/backupStores';
import { createTestStores } from '../support/testDevice';

// 0x20 changes only the case of a hex digit, and 0x40 sets the length of the comment to zero.
it.each([0x01, 0x20, 0x40, 0xff])(
  'acceptance 8: a backup is refused, and no data changes, whichever byte is altered by bit mask %i',
  async (bitMask) => {
    const bytes = await exportBackup(await createTestStores(buildProjectRecords({ photoCount: 1 })));
    const stores = await createTestStores(buildProjectRecords({ title: 'Tote' }));
    const initialData = readUserData(stores.services);
    expect(getStep(await checkBackup(stores, bytes)).name).toBe('previewing');

    const acceptedIndexes = [];
    for (const index of bytes.keys()) {
      const restoreStore = await checkBackup(stores, alterByte(bytes, index, bitMask));
      if (getStep(restoreStore).name !== 'invalid') acceptedIndexes.push(index);
    }

    expect(acceptedIndexes).toEqual([]);
    expect(readUserData(stores.services)).toEqual(initialData);
  },
);
