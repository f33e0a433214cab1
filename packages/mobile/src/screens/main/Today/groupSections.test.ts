import { I_10_WEST } from '../../../../test/drive/testRoutes';
import type { Schemas } from '../../../services/schemas';
import { groupSections } from './groupSections';

const quiet: Schemas['CommunitySection'] = {
  road: I_10_WEST,
  offsetMi: 0,
  lengthMi: 1,
  color: 'grey',
};

describe('groupSections', () => {
  it('folds only consecutive sections without data', () => {
    const live = { ...quiet, color: 'green', drivers: 4, mph: 63 } as const;

    expect(groupSections([quiet, quiet, live, live, quiet])).toEqual([
      [quiet, quiet],
      [live],
      [live],
      [quiet],
    ]);
  });

  it('keeps a section that has only a traffic color', () => {
    const jammed = { ...quiet, color: 'red' } as const;

    expect(groupSections([quiet, jammed])).toEqual([[quiet], [jammed]]);
  });
});
