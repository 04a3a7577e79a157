import { fourLetters } from './boxes.js';
import { sampleRanges } from './samples.js';

/**
 * What a player needs inside each container. Makers put a location in `udta`, in `meta`, in XMP
 * and in boxes of their own, so everything else goes, rather than a list of known hiding places.
 */
const NEEDED = {
  file: ['ftyp', 'styp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'],
  moov: ['mvhd', 'iods', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'tref', 'trgr', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
  moof: ['mfhd', 'traf'],
};

/** Picture, its transparency or depth, sound, and the timecode that a picture may refer to. */
const PLAYED_TRACKS = ['vide', 'auxv', 'soun', 'tmcd'];

async function blankUnneeded(boxes, parent, needed) {
  for (const box of await boxes.children(parent)) {
    if (!needed.includes(box.type)) await boxes.blank(box);
    else if (NEEDED[box.type]) await blankUnneeded(boxes, box, NEEDED[box.type]);
  }
}

/** Timed metadata and subtitles can hold a position for every second, among the video's samples. */
async function blankDataTracks(boxes, movie) {
  const sampleBoxes = await boxes.children(boxes.root, 'mdat');
  const isFragmented = Boolean(await boxes.find(movie, 'mvex'));

  for (const track of await boxes.children(movie, 'trak')) {
    const handler = await boxes.contents(await boxes.find(track, 'mdia', 'hdlr'), 12);
    if (PLAYED_TRACKS.includes(fourLetters(handler, 8))) continue;
    for (const [from, to] of await sampleRanges(boxes, track)) {
      const holder = sampleBoxes.find((box) => from >= box.body && from < box.end);
      if (holder) await boxes.zero(from, Math.min(to, holder.end));
    }
    // Fragments name their tracks, so there an emptied track has to stay declared.
    if (!isFragmented) await boxes.blank(track);
  }
}

/**
 * Removes all metadata from a movie in place. Nothing moves, so every sample offset stays true and
 * no room is needed for a copy. A run that was cut short can simply be repeated.
 */
export async function scrubMovie(boxes) {
  const movie = await boxes.find(boxes.root, 'moov');
  if (!movie) return;
  // Half a header hides tracks, whose samples then cannot be found.
  if (movie.isCut) throw new RangeError('The movie’s header is cut short.');
  await blankDataTracks(boxes, movie);
  await blankUnneeded(boxes, boxes.root, NEEDED.file);
}
