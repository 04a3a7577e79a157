import { useMemo, useState } from 'react';

/** In a shorter list, everyone is found at a glance. */
export const MANY_PEOPLE = 12;

/**
 * Starts a long list of `{user, screenshotAt}` with those whom hundreds of others would bury:
 * whoever took a screenshot, then whoever `isLinked`. The links are read once, so that switching
 * one does not move its row from under the finger.
 */
export function useNotableFirst(people, isLinked) {
  const [linked, setLinked] = useState(null);
  if (!linked && people.length >= MANY_PEOPLE) {
    setLinked(new Set(people.filter(isLinked).map(({ user }) => user.id)));
  }
  return useMemo(() => {
    if (!linked) return people;
    const [screenshots, links, others] = [[], [], []];
    for (const person of people) {
      if (person.screenshotAt) screenshots.push(person);
      else (linked.has(person.user.id) ? links : others).push(person);
    }
    return [...screenshots, ...links, ...others];
  }, [people, linked]);
}
