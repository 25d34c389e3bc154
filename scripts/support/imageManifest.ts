import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Corner, Region } from '../../src/types/board';
import type { Grid, GridCorners } from '../../src/types/image';

/** One labeled image of a corpus. */
export interface ImageEntry {
  id: string;
  file: string;
  mode: 'full' | 'corner' | 'none';
  /** `X` black, `O` white, `.` empty, `?` unknown. Absent when there is no board. */
  rows?: string[];
  /** A half board is right in either `corner` or `alsoCorner`. */
  region?: Region & { alsoCorner?: Corner };
  gridCorners?: [number, number][];
  tags?: string[];
}

/** Reads a manifest and resolves each `file` relative to it. */
export function readImageManifest(manifestPath: string): ImageEntry[] {
  const entries: ImageEntry[] = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return entries.map(entry => ({
    ...entry,
    file: path.resolve(path.dirname(manifestPath), entry.file),
  }));
}

/** The labeled grid of `entry`, or null when it has none. */
export function getEntryGrid({ rows, gridCorners }: ImageEntry): Grid | null {
  if (!rows || !gridCorners) {
    return null;
  }
  return {
    corners: gridCorners.map(([x, y]) => ({ x, y })) as GridCorners,
    columnCount: rows[0].length,
    rowCount: rows.length,
  };
}
