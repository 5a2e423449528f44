import { restoreCalibration } from '@/utils/vision/restore/restoreCalibration';

import { readRestorePair } from './readRestorePair';

async function printOutcome(pairPath: string): Promise<void> {
  const { result, confidence, reasons, placement } = await restoreCalibration(
    await readRestorePair(pairPath),
  );
  console.log(JSON.stringify({ result, confidence, reasons, calibration: placement }));
}

if (process.argv.length !== 3) throw new Error('Usage: restore:calibration NAME.pair.json');
void printOutcome(process.argv[2]);
