import { buildAdDelivery } from '../../test/adFixtures';
import { describeTargetDistance } from './adText';

it.each([
  [6.2, '2 mi ahead'],
  [4.3, 'Just ahead'],
  [3, 'On your route'],
  [undefined, 'On your route'],
])(
  'describes a target at mile %s, from mile 4, as "%s"',
  (targetOffsetMi, expected) => {
    expect(
      describeTargetDistance({ ...buildAdDelivery().reason, targetOffsetMi }, 4)
    ).toBe(expected);
  }
);
