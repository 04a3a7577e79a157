import { addText, openCapture, savePost } from './capture.js';
import { openPost } from './posts.js';

/** Captures a private text post, and opens it in Post Detail. */
export async function writePost(phone, text) {
  await openCapture(phone);
  await addText(phone, text);
  await savePost(phone);
  await openPost(phone, text);
}
