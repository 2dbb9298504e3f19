import { createChecksumWriter } from './checksum';
import { createMemoryServices } from '../../../dev/fakes/memoryServices';
import { computeChecksum } from '../../../tests/support/backupFiles';

it.each([1, 1_048_575, 1_048_576, 1_048_577, 2_500_000])('appends the checksum to %i bytes', async (byteCount) => {
  const { cacheFiles, computeSha256 } = createMemoryServices();
  const content = Buffer.alloc(byteCount, 'abcdefg');
  const appender = await cacheFiles.openAppender('output');
  const writer = createChecksumWriter(computeSha256, appender);

  await writer.writeBytes(content.subarray(0, 1000));
  await writer.writeBytes(content.subarray(1000));
  await writer.writeChecksum();
  await appender.closeFile();

  const output = Buffer.from(await cacheFiles.readBytes('output'));
  expect(output.subarray(0, -64).equals(content)).toBe(true);
  expect(output.subarray(-64).toString()).toBe(computeChecksum(output));
});
