import { pool, wordingKey } from './likeness';
import { ARCHIVED_FIX, usualHome, type Homes, type Merge } from './merge';

interface Part {
  id: string;
  iepId: string;
  version: number;
}

/** By the found service's or accommodation's id, the one that it is or becomes. */
export type PartPlaces = Map<string, Pick<Part, 'id' | 'iepId'>>;

export function mergeServicePlan({ found, stored, input, problems, newId }: Merge, homes: Homes): PartPlaces {
  const places: PartPlaces = new Map();
  function mergeParts<Kind extends Part>(
    parts: Kind[],
    known: Kind[],
    nameOf: (part: Kind) => string,
  ): Kind[] {
    const take = pool(known, (part) => part.iepId + wordingKey(nameOf(part)));
    return parts.flatMap((part) => {
      const home = usualHome(homes.get(part.iepId));
      if (!home) return [];
      const twin = known.find(({ id }) => id === part.id) ?? take(home.id + wordingKey(nameOf(part)));
      if (!twin && home.isClosed) {
        problems.add(`“${nameOf(part)}” belongs to an archived IEP. ${ARCHIVED_FIX}`);
        return [];
      }
      const placed = twin ?? { ...part, id: newId(), iepId: home.id, version: 1 };
      places.set(part.id, placed);
      return twin ? [] : [placed];
    });
  }
  input.services = mergeParts(found.services, stored.services, ({ name }) => name);
  input.accommodations = mergeParts(found.accommodations, stored.accommodations, ({ text }) => text);
  return places;
}
