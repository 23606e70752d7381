import { Fragment } from 'react';

import { EmptyState } from './EmptyState';
import { SectionHeader } from './SectionHeader';

/** One day's entries under a counted header, or an EmptyState with the `emptyState` props. */
export function EntryList({ title, entries, loggedCount = entries.length, renderEntry, emptyState }) {
  if (entries.length === 0) return <EmptyState {...emptyState} />;
  return (
    <>
      <SectionHeader title={title} detail={`${loggedCount} logged`} />
      {entries.map((entry) => (
        <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
      ))}
    </>
  );
}
