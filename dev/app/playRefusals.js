// A browser reports a file that will not play twice: by an error event, which the app shows as a
// note, and by rejecting `play()`, as it also does for a pause that comes first. A phone has only
// the event, and the browser versions of expo-audio and expo-video leave the promise unhandled.
const ALREADY_KNOWN = ['NotSupportedError', 'AbortError'];
const { play } = HTMLMediaElement.prototype;

HTMLMediaElement.prototype.play = function playOrReportByEvent() {
  return play.call(this).catch((refusal) => {
    if (!ALREADY_KNOWN.includes(refusal.name)) throw refusal;
  });
};
