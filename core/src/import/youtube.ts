const SHORT_LINK = /^youtu\.be\/([\w-]{11})(?![\w-])/i;
const PATH_LINK = /^youtube(?:-nocookie)?\.com\/(?:embed|shorts|live|v)\/([\w-]{11})(?![\w-])/i;
const WATCH_LINK = /^youtube\.com\/watch\/?\?(?:[^&#]*&)*v=([\w-]{11})(?![\w-])/i;

const BEFORE_THE_SITE = /^(https?:\/\/)?((www|m|music)\.)?/i;

/** The video that a link plays, or null if it is not a link to one YouTube video. */
export function youtubeIdOf(link: string): string | null {
  const address = link.trim().replace(BEFORE_THE_SITE, '');
  const [, id] =
    SHORT_LINK.exec(address) ?? PATH_LINK.exec(address) ?? WATCH_LINK.exec(address) ?? [];
  // An embedded playlist has this word where the id would be, and it is as long as one.
  return id === undefined || id === 'videoseries' ? null : id;
}

export function youtubeLink(id: string): string {
  return `https://youtu.be/${id}`;
}
