import type { RecordSection } from '../../components/RecordList';
import { SectionHeader } from '../../components/SectionHeader';

/** Puts the entries that share a title into one section, in the order of their first occurrence. */
export function groupIntoSections<Entry>(
  entries: Entry[],
  getTitle: (entry: Entry) => string,
): RecordSection<Entry>[] {
  const entriesByTitle = new Map<string, Entry[]>();
  for (const entry of entries) {
    const title = getTitle(entry);
    entriesByTitle.set(title, [...(entriesByTitle.get(title) ?? []), entry]);
  }
  return [...entriesByTitle].map(([title, sectionEntries]) => ({
    id: title,
    header: <SectionHeader title={title} />,
    entries: sectionEntries,
  }));
}
