/** File systems allow 255 bytes in a name, and a character takes up to four. */
const MAX_STEM_CHARACTERS = 50;

/** Builds a file name from an event's name and `suffix`, without the characters that file systems or URIs reserve. */
export function createFileName(eventName: string, suffix: string): string {
  const stem = eventName.replace(/[\s\\/:*?"<>|#%.[\]{}^`]+/g, '-');
  return ([...stem].slice(0, MAX_STEM_CHARACTERS).join('').replace(/^-|-$/g, '') || 'event') + suffix;
}
