import { find } from 'linkifyjs';

import type { Schemas } from '../../api';

/** Returns the incident's own links, then the web addresses in its description, each once. */
export function listRunbookLinks({
  links,
  description,
}: Pick<Schemas['Incident'], 'links' | 'description'>): Schemas['IncidentLink'][] {
  const describedLinks = find(description, 'url')
    .filter(({ value }) => /^https?:\/\//i.test(value))
    .map(({ href }) => ({ title: 'Link in the description', url: href }));
  const allLinks = [...links, ...describedLinks];
  return allLinks.filter(({ url }, index) => allLinks.findIndex((link) => link.url === url) === index);
}
