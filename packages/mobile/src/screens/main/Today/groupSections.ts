// Folds the stretches that have nothing to show, so that the live ones stand out.
import type { Schemas } from '../../../services/schemas';

type Section = Schemas['CommunitySection'];

/** One section with data, or consecutive sections without any. */
export type SectionGroup = [Section, ...Section[]];

function isQuiet({ color, drivers, mph }: Section): boolean {
  return color === 'grey' && drivers === undefined && mph === undefined;
}

export function groupSections(sections: readonly Section[]): SectionGroup[] {
  const groups: SectionGroup[] = [];
  for (const section of sections) {
    const group = groups.at(-1);
    if (group && isQuiet(group[0]) && isQuiet(section)) group.push(section);
    else groups.push([section]);
  }
  return groups;
}
