import { useCallback, useState } from 'react';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `recordIds` selected. */
  selectRecords(recordIds: string[]): void;
  toggleRecord(recordId: string): void;
  endSelection(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );

  const toggleRecord = useCallback((recordId: string) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(recordId)) {
        nextIds.add(recordId);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleRecord,
    selectRecords: recordIds => setSelectedIds(new Set(recordIds)),
    endSelection: () => setSelectedIds(null),
  };
}
