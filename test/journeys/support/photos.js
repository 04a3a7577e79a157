/** Makes photos as a camera writes them, and looks at the ones that the app stored. */
import { withExif } from '../../support/jpegs.js';

async function paintInPage([width, height]) {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'blue';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = 'red';
  pen.fillRect(0, 0, width / 2, height / 2);
  return (await canvas.convertToBlob({ type: 'image/jpeg' })).bytes();
}

/** A JPEG whose first quarter, as stored, is red. */
export async function cameraPhoto({ page }, { name, width, height, orientation = 1 }) {
  const jpeg = Buffer.from(await page.evaluate(paintInPage, [width, height]));
  const buffer = withExif(jpeg, { orientation });
  return { name, mimeType: 'image/jpeg', buffer };
}

async function measureInPage(bytes) {
  const picture = await createImageBitmap(new Blob([bytes]));
  const pen = new OffscreenCanvas(2, 2).getContext('2d');
  pen.drawImage(picture, 0, 0, 2, 2);
  const { data } = pen.getImageData(0, 0, 2, 2);
  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  return {
    width: picture.width,
    height: picture.height,
    red: corners.find((_, n) => data[4 * n] > 160),
  };
}

/** `{width, height, red}`, where `red` names the red quarter. */
export const measurePhoto = ({ page }, bytes) =>
  page.evaluate(measureInPage, new Uint8Array(bytes));
