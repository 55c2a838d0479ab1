import { REPORT_LAPSE_SEC } from '@earmark/contract';
import { expect, it } from 'vitest';
import { shifted } from '../../platform/time';
import { isBeingHeard } from './outlook';

it('lets a report lapse when its listener goes quiet', () => {
  const reportedAgo = (seconds: number) => ({ reportedAt: shifted(new Date(), -seconds * 1000) });
  const audios = [reportedAgo(REPORT_LAPSE_SEC / 2), reportedAgo(REPORT_LAPSE_SEC), { reportedAt: null }];
  expect(audios.map(isBeingHeard)).toEqual([true, false, false]);
});
