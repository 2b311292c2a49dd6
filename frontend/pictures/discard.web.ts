export function discard(uri: string): void {
  URL.revokeObjectURL(uri);
}
