const TAIL_LENGTH = 15;

/** Keeps the end of `text`, where a sentence closes its quotation. `maxLength` counts code points. */
export function truncateMiddle(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  const head = characters.slice(0, maxLength - TAIL_LENGTH - 1).join('');
  return `${head}…${characters.slice(-TAIL_LENGTH).join('')}`;
}
