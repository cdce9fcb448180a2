/** Joins the facts that are present into one line, which never breaks between a number and its unit. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts
    .filter(fact => typeof fact === 'string')
    .map(fact => fact.replace(/(\d) /g, '$1\u00a0'))
    .join(' · ');
}
