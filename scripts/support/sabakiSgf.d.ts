declare module '@sabaki/sgf' {
  export interface SgfNode {
    data: Record<string, string[] | undefined>;
    children: SgfNode[];
  }
  export function parse(contents: string): SgfNode[];
  export function parseVertex(input: string): [number, number];
  export function parseCompressedVertices(input: string): [number, number][];
}
