import {
  appendChecksums,
  computeChecksums,
  readRecordedChecksums,
  writeRecordedChecksums,
} from './migration-checksums';

await writeRecordedChecksums(
  appendChecksums(await readRecordedChecksums(), await computeChecksums()),
);
