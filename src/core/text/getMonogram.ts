/** Returns the first letter or digit of `name`, else its first character. */
export function getMonogram(name: string): string {
  const text = name.trim();
  const character = /[\p{L}\p{N}]\p{M}*/u.exec(text)?.[0] ?? [...text][0];
  return character?.toUpperCase() ?? '';
}
